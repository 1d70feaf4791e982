import { importCsv } from '@/lib/csv/import-csv';
import { loadProfile } from '@/lib/profiles/active-profile';
import { saveSession } from '@/lib/sessions/session-writes';

import { disk } from '../helpers/fake-sqlite';
import { sessionAt } from '../helpers/sessions';
import { HEADER, importFile, longFile, readLog } from './log';

beforeEach(loadProfile);

test.each(['\n', '\r\n'])("counts the file's own lines, ended by %j", async (newline) => {
  const lines = [
    'My dips',
    HEADER,
    'sauna,2026-05-01 09:00,600,,,,,"two',
    'lines"',
    '',
    'sauna,2026-05-02 09:00,0,,,,,',
    'sauna,2026-05-03 09:00,600,,,,,',
    'sauna,2026-05-04 09:00,600,,,,,"never closed',
    'sauna,2026-05-05 09:00,600,,,,,',
    '',
  ];
  expect(await importFile(lines.join(newline))).toMatchObject({
    added: [3, 7],
    refused: [{ line: 6 }, { line: 8, problems: [{ values: { lastLine: 9 } }] }],
  });
});

test('skips the same activity in the same second, in the log or in the file', async () => {
  await saveSession(sessionAt('2026-05-25T09:03:05.750'));
  const rows = [
    'ice_bath,2026-05-25T07:03:05Z,60',
    'sauna,2026-05-25 09:03:05,600',
    'sauna,2026-05-25T08:03:05+01:00,900',
    'ice_bath,2026-05-25 09:03:06,60',
  ];
  const report = await importFile([HEADER, ...rows].join('\n'));
  expect(report).toMatchObject({ added: [3, 5], skipped: [2, 4] });
  expect((await readLog()).map(({ durationSec }) => durationSec)).toEqual([600, 180, 60]);
});

test('names what it could not keep', async () => {
  const report = await importFile(
    [
      'activity,startedAt,durationSec,rounds,place,waterTempF',
      'contrast,2026-05-01 09:00,720,,Nowhere,39',
      'contrast,2026-05-02 09:00,720,hot and cold',
      'contrast,2026-05-03 09:00,60,heat:600 cold:120',
    ].join('\n'),
  );
  expect(report).toMatchObject({
    added: [2],
    withoutRounds: [2],
    withoutPlace: [2],
    unusedColumns: ['waterTempF'],
    refused: [
      { line: 3, problems: [{ key: 'csv.row.rounds' }] },
      { line: 4, problems: [{ key: 'sessions.errors.roundsMismatch' }] },
    ],
  });
});

test.each([
  ['empty', ''],
  ['empty', HEADER],
  ['noHeader', 'sauna,2026-05-03 09:00,600'],
  ['missingColumns', 'activity,startedAt\nsauna,2026-05-03 09:00'],
  ['columnTwice', `${HEADER},Note\nsauna,2026-05-03 09:00,600`],
  ['tooManyRows', HEADER + '\nx'.repeat(50_001)],
])('refuses a whole file: %s', async (reason, content) => {
  expect(await importFile(content)).toMatchObject({ key: `csv.file.${reason}` });
  expect(await readLog()).toEqual([]);
});

test('refuses a file over 10 MB without reading it', async () => {
  const file = { size: 10 * 1024 * 1024 + 1, bytes: jest.fn() };
  expect(await importCsv(file, 1, () => {})).toMatchObject({ key: 'csv.file.tooLarge' });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('adds nothing when the disk fills up half way', async () => {
  const fillDisk = (share: number) => {
    if (share > 0.5) disk.failing = /^insert/i;
  };
  await expect(importFile(longFile(1200), fillDisk)).rejects.toThrow();
  expect(await readLog()).toEqual([]);
});
