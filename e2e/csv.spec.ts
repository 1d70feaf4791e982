import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { signUp, subscribe } from './helpers/account';
import { shown } from './helpers/app';

async function importFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'csv-import').click();
  await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer });
}

test('acceptance check 11: an import adds the valid rows and reports the bad line', async ({
  page,
}) => {
  await signUp(page);
  await subscribe(page);
  await page.goto('/settings');
  const lines = [
    'activity;startedAt;durationSec;waterTempC;airTempC;saunaTempC;feel;note',
    'Ice bath;25.05.2026 09:03;180;4,5;;;4;Kjølig på Sørenga',
    'Ice bath;26.05.2026 09:03;180;45;;;;',
    'Sauna;27.05.2026 18:00;900;;;85;;',
  ];
  await importFile(page, Buffer.from(lines.join('\r\n'), 'latin1'));
  await expect(shown(page, 'import-result')).toContainText('2 sessions added');
  await expect(shown(page, 'import-result')).toContainText('Line 3, waterTempC “45”');

  const download = page.waitForEvent('download');
  await shown(page, 'csv-export').click();
  const exported = readFileSync(await (await download).path());
  expect(exported.toString()).toContain('2026-05-25T09:03:00+02:00,180,4.5,,,4,Kjølig på Sørenga');
  await importFile(page, exported);
  await expect(shown(page, 'import-result')).toContainText('2 duplicates skipped');

  await page.goto('/');
  await expect(shown(page, 'session-row')).toHaveCount(2);
});
