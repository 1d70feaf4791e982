import { loadProfile } from '@/lib/profiles/active-profile';

import { sessionAt } from '../helpers/sessions';
import { HEADER, importFile, readLog } from './log';

const ROWS = [
  'ice_bath,2026-05-25T09:03:00+02:00,180,4.5,-1.5,,4,Kjølig på Sørenga',
  'sauna,2026-01-13T18:00:00+01:00,1200,,,85,,',
];
const CLEAN = [HEADER, ...ROWS, ''].join('\n');
const EXPECTED = [
  sessionAt('2026-01-13T18:00', { activity: 'sauna', durationSec: 1200, saunaTemp: 8500 }),
  sessionAt('2026-05-25T09:03', {
    waterTemp: 450,
    airTemp: -150,
    feel: 4,
    note: 'Kjølig på Sørenga',
  }),
].map(({ id, source, ...carried }) => ({ ...carried, visibility: 'private' }));

const eachLine = (change: (cells: string[]) => string[]) =>
  [HEADER, ...ROWS].map((line) => change(line.split(',')).join(',')).join('\n');
const startAs = (start: string) => CLEAN.replace('2026-05-25T09:03:00+02:00', start);
const emptyAs = (word: string) => eachLine((cells) => cells.map((cell) => cell || word));

beforeEach(loadProfile);

test.each<[string, string | Buffer]>([
  ['the clean file', CLEAN],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN.replace('4.5,-1.5', '"4,5","−1,5"')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
  ['UTF-16, big-endian', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
  ['headers in capitals', CLEAN.replace(HEADER, HEADER.toUpperCase())],
  ['headers in words', CLEAN.replace('durationSec,waterTempC', 'duration_sec,Water temp (°C)')],
  ['columns in another order', eachLine((cells) => cells.reverse())],
  ['extra columns', eachLine((cells) => ['extra', ...cells, ''])],
  ['quoted cells', eachLine((cells) => cells.map((cell) => `"${cell}"`)).replaceAll('\n', '\r\n')],
  ['padded cells', CLEAN.replaceAll(',', ' , ')],
  ['text padded with NULs', CLEAN.replace('Sørenga', 'Sørenga\0')],
  ['a title', `My "dips; 2026\n\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,,,\n')],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ['Ice bath', CLEAN.replace('ice_bath', 'Ice bath')],
  ['ice-bath', CLEAN.replace('ice_bath', 'ice-bath')],
  ['units and spaces in numbers', CLEAN.replace('4.5', '4.5 °C').replace('1200', '1 200')],
  ...['-', 'NA', 'NaN'].map((word): [string, string] => [`${word} for no value`, emptyAs(word)]),
  ...[
    '2026-05-25 09:03:00',
    '25.05.2026 09:03',
    '25.5.2026 9.03',
    '25/05/2026 09:03',
    '5/25/2026 9:03:00 AM',
    '2026-05-25T07:03:00.000Z',
    '2026-05-25 09:03:00+0200',
  ].map((start): [string, string] => [start, startAs(start)]),
])('reads %s', async (_name, content) => {
  expect(await importFile(content)).toMatchObject({ refused: [], skipped: [] });
  expect(await readLog()).toEqual(EXPECTED);
});

test.each([
  ['01/02/2026 09:03', 'csv.start.dateOrder'],
  ['25.05.26 09:03', 'csv.start.dateOrder'],
  ['2025-10-26 02:30', 'csv.start.clockRepeated'],
  ['2026-03-29 02:30', 'csv.start.clockSkipped'],
  ['2026-02-30 09:03', 'csv.start.unreadable'],
  ['2026-05-25 13:03 PM', 'csv.start.unreadable'],
  ['2026-05-25', 'csv.start.unreadable'],
  ['2999-01-01 09:03', 'sessions.errors.future'],
])('refuses the start %s', async (text, key) => {
  const { added, refused } = await importFile(startAs(text));
  expect(added).toEqual([3]);
  expect(refused).toEqual([{ line: 2, problems: [{ key, cell: { column: 'startedAt', text } }] }]);
});

test.each([
  [',180,', ',3.000,', 'csv.row.groupedNumber'],
  [',180,', ',3:00,', 'csv.row.duration'],
  ['4.5', '41', 'sessions.errors.waterTemp'],
  ['4.5', '39 °F', 'sessions.errors.waterTemp'],
  ['ice_bath', 'jog', 'sessions.errors.activity'],
  ['4.5,-1.5,,4,Kjølig på Sørenga', '4,5,,,,', 'csv.row.extraCells'],
])('refuses %s written as %s', async (clean, written, key) => {
  const { added, refused } = await importFile(CLEAN.replace(clean, written));
  expect(added).toEqual([3]);
  expect(refused).toMatchObject([{ line: 2, problems: [{ key }] }]);
});
