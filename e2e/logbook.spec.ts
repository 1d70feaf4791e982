import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { signUp } from './helpers/account';
import { firstRun, logSession, shown, swipe } from './helpers/app';

test('acceptance check 10: the coldest water yet opens a share card', async ({ page }) => {
  await firstRun(page);
  await logSession(page, { water: '4.0' });
  await logSession(page, { water: '0.4' });
  await expect(shown(page, 'share-card')).toContainText('Record: coldest water');
  await expect(shown(page, 'share-waterTemp')).toHaveText('0.4 °C');
  await expect(shown(page, 'share-day')).toHaveCount(28);

  const download = page.waitForEvent('download');
  await shown(page, 'share-image').click();
  const png = readFileSync(await (await download).path());
  expect(png.readUInt32BE(16) / png.readUInt32BE(20)).toBeCloseTo(9 / 16);

  await shown(page, 'share-done').click();
  await expect(shown(page, 'session-row')).toHaveCount(2);
});

test('History filters in a sheet, and a swipe to the right shares', async ({ page }) => {
  await firstRun(page);
  await logSession(page, { activity: 'sauna', duration: '12:00' });
  await logSession(page);
  await shown(page, 'open-history').click();
  await shown(page, 'history-filters').click();
  await shown(page, 'filter-activity-sauna').click();
  await shown(page, 'filters-done').click();
  await expect(shown(page, 'session-row')).toHaveCount(1);
  await swipe(page, shown(page, 'session-row'), 'right');
  await shown(page, 'row-share').click();
  await expect(shown(page, 'share-time')).toHaveText('12:00');
});

test('acceptance check 8: a subscription unlocks the heatmap and CSV export', async ({ page }) => {
  await signUp(page);
  await logSession(page);
  await page.goto('/settings');
  await shown(page, 'csv-export').click();
  await expect(shown(page, 'buy-monthly')).toBeVisible();

  await page.goto('/history');
  await shown(page, 'locked-heatmap').click();
  await shown(page, 'buy-monthly').click();
  await expect(shown(page, 'subscribed')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'heatmap')).toContainText('A session on 1 day');

  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await shown(page, 'csv-export').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('ice_bath');
});
