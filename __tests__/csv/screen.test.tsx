import { act, screen } from '@testing-library/react-native';

import { dismissImport } from '@/lib/csv/csv-jobs';
import { useProfile } from '@/lib/profiles/active-profile';

import { openApp, pass, tap } from '../helpers/app';
import { files } from '../helpers/fake-files';
import { disk } from '../helpers/fake-sqlite';
import { sessionAt } from '../helpers/sessions';
import { HEADER, longFile, readLog } from './log';

async function openAsSubscriber(options = {}) {
  await openApp({ path: '/settings', ...options });
  act(() => useProfile.setState({ user: { isPro: true } as any }));
}

async function importOnScreen(...lines: string[]) {
  files.toPick = Buffer.from(lines.join('\n'));
  await tap('csv-import');
  await pass(100);
}

beforeEach(dismissImport);

test.each(['csv-import', 'csv-export'])('%s opens the Paywall on the free tier', async (button) => {
  await openApp({ path: '/settings' });
  files.toPick = Buffer.from(longFile(1));
  await tap(button);
  await pass(100);
  expect(screen.queryByTestId(button)).toBeNull();
  expect([await readLog(), files.shared]).toEqual([[], []]);
});

test('lists added, skipped and refused lines, with limits in Celsius as the file is', async () => {
  await openAsSubscriber({ sessions: [sessionAt('2027-01-04T07:00')], settings: { units: 'F' } });
  await importOnScreen(
    `${HEADER},mood`,
    'ice_bath,2027-01-04 07:00,180',
    'ice_bath,2027-01-05 07:00,180',
    'contrast,2027-01-05 08:00,720',
    'ice_bath,2027-01-06 07:00,,41',
    'ice_bath,2027-01-06 08:00,180,,,,,"open',
  );
  for (const text of [
    /2 sessions addedLines 3–4/,
    /1 contrast session has no rounds, so it adds no minutesLine 4/,
    /1 duplicate skippedLine 2/,
    /Columns that were not used: mood/,
    /2 rows refused/,
    /Line 5, durationSec is empty: The duration must be whole seconds/,
    /Line 5, waterTempC “41”: Water must be a number from .2.0.°C to 40.0.°C/,
    /Line 6: A quotation mark is not closed properly, .* line 6/,
  ]) {
    expect(screen.getByTestId('import-result')).toHaveTextContent(text);
  }
  await tap('Dismiss');
  expect(screen.queryByTestId('import-result')).toBeNull();
});

test('shows progress, then a long list a page at a time', async () => {
  await openAsSubscriber();
  files.toPick = Buffer.from(longFile(60, (index) => (index % 2) * 180));
  await tap('csv-import');
  expect(screen.getByTestId('csv-progress')).toHaveTextContent(/Importing: 0%/);
  expect(screen.getByTestId('csv-export')).toBeDisabled();
  await pass(100);
  expect(screen.getAllByText(/durationSec “0”/)).toHaveLength(20);
  await tap('Show more');
  expect(screen.getAllByText(/durationSec “0”/)).toHaveLength(30);
});

test('says why nothing was imported, and says nothing after a cancel', async () => {
  await openAsSubscriber();
  await tap('csv-import');
  expect(screen.queryByTestId('import-result')).toBeNull();
  await importOnScreen('activity,startedAt', 'sauna,2027-01-04 07:00');
  expect(screen.getByText('The header lacks these columns: durationSec.')).toBeOnTheScreen();

  disk.failing = /^insert into "sessions"/;
  await importOnScreen(longFile(1));
  expect(screen.getByText(/nothing was changed: database or disk is full/)).toBeOnTheScreen();
  expect(screen.getByTestId('csv-import')).toBeEnabled();
});

test('hands the export to the share sheet', async () => {
  await openAsSubscriber({ sessions: [sessionAt('2027-01-04T07:00')] });
  await tap('csv-export');
  await pass(100);
  expect(files.shared).toMatchObject([{ name: 'rime-2027-01-06.csv', mimeType: 'text/csv' }]);
  expect(files.shared[0].bytes.toString()).toContain('ice_bath,2027-01-04T07:00:00+01:00,180');
});
