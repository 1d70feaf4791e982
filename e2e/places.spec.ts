import { expect, test } from '@playwright/test';

import { firstRun, shown } from './helpers/app';

test('a place added in the form shows the water temperature logged there', async ({ page }) => {
  await firstRun(page);
  await shown(page, 'log-session').click();
  await shown(page, 'field-duration').fill('2:00');
  await shown(page, 'field-water').fill('4');
  await shown(page, 'field-place').click();
  await shown(page, 'place-add').click();
  await shown(page, 'place-name').fill('Jetty');
  await shown(page, 'place-lat').fill('59.9075, 10.7531');
  await shown(page, 'place-save').click();
  await expect(shown(page, 'field-place')).toContainText('Jetty');
  await shown(page, 'session-save').click();
  await expect(shown(page, 'session-save')).toHaveCount(0);

  await shown(page, 'log-session').click();
  await shown(page, 'field-place').click();
  await expect(shown(page, 'place-row')).toContainText(/Jetty.*Water 4\.0.°C/);
});
