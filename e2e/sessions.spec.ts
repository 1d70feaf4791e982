import { expect, test } from '@playwright/test';

import { firstRun, logSession, shown, swipe } from './helpers/app';

test.beforeEach(({ page }) => firstRun(page, { at: '2027-01-06T12:00+01:00' }));

test('acceptance check 1: a logged 3-minute ice bath shows 3/11, a streak and its row', async ({
  page,
}) => {
  await logSession(page, { duration: '3:00' });
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(shown(page, 'cold-minutes')).toHaveText('3/11');
  await expect(shown(page, 'streak-count')).toHaveText('1');
  await expect(shown(page, 'session-row')).toContainText('Ice bath');
});

test('acceptance check 3: a missed week leaves a streak of 1', async ({ page }) => {
  await logSession(page, { start: '2026-12-22T07:00' });
  await logSession(page, { start: '2027-01-05T07:00' });
  await expect(shown(page, 'session-row')).toHaveCount(2);
  await expect(shown(page, 'streak-count')).toHaveText('1');
});

test('acceptance check 4: today and yesterday make a daily streak of 2', async ({ page }) => {
  await shown(page, 'open-settings').click();
  await shown(page, 'streak-daily').click();
  await page.goBack();
  await logSession(page);
  await logSession(page, { start: '2027-01-05T07:00' });
  await expect(shown(page, 'streak-count')).toHaveText('2');
});

test('acceptance check 6: 4.0 and three taps on + is 4.3', async ({ page }) => {
  await shown(page, 'log-session').click();
  await shown(page, 'field-water').fill('4.0');
  await shown(page, 'field-water-plus').click({ clickCount: 3 });
  await expect(shown(page, 'field-water')).toHaveValue('4.3');
});

test('acceptance check 12: swiping left and deleting recalculates the minutes and the streak', async ({
  page,
}) => {
  await logSession(page);
  await swipe(page, shown(page, 'session-row'), 'left');
  await shown(page, 'row-delete').click();
  await expect(shown(page, 'cold-minutes')).toHaveText('0/11');
  await expect(shown(page, 'streak-count')).toHaveText('0');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(shown(page, 'cold-minutes')).toHaveText('3/11');
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  page,
  context,
}) => {
  await logSession(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(second, 'cold-minutes')).toHaveText('3/11');
});

test('the browser’s Back leads to Today after a reload', async ({ page }) => {
  await shown(page, 'open-settings').click();
  await expect(shown(page, 'streak-daily')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'streak-daily')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'streak-count')).toBeVisible();
});
