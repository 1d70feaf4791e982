import { expect, test } from '@playwright/test';

import { firstRun, logSession, shown } from './helpers/app';

test('a chosen language is declared on the page, and kept after a reload', async ({ page }) => {
  await firstRun(page);
  await logSession(page, { water: '4.5' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  await shown(page, 'open-settings').click();
  await shown(page, 'language-fi').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fi');
  await page.goBack();
  await page.reload();

  await expect(shown(page, 'session-row')).toContainText(/Kylmäallas.*4,5\s°C/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'fi');
});
