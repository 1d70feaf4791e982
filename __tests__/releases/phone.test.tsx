import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { setItemAsync } from 'expo-secure-store';

import { migrate } from '@/db/migrate';
import { readPlace } from '@/lib/places/place-reads';
import { savePlace } from '@/lib/places/place-writes';
import { loadProfile } from '@/lib/profiles/active-profile';
import { currentSettings } from '@/lib/settings/settings';
import { loadDeviceValues } from '@/lib/storage/device-value';
import { savedRun } from '@/lib/timer/run-store';

import { importFile, readLog } from '../csv/log';
import { connect } from '../helpers/account';
import { openApp, pass } from '../helpers/app';
import { connectTo, disk } from '../helpers/fake-sqlite';
import { testServer } from '../helpers/server';
import { fixture, NOW, RELEASES } from './releases';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const server = testServer();

const at = (time: string) => ({ startedAt: Date.parse(`${time}+01:00`), utcOffsetMin: 60 });
const bath = { activity: 'ice_bath', durationSec: 30, waterTemp: 1_000, visibility: 'friends' };
const LOG = [
  ...['2026-12-28', '2026-12-30', '2027-01-01'].map((day) => ({ ...at(`${day}T07:00`), ...bath })),
  { ...at('2027-01-04T08:00'), waterTemp: 215, airTemp: -650, feel: 5, note: '=Ice, "thin"\nå 🥶' },
  {
    ...at('2027-01-05T18:00'),
    rounds: [
      { phase: 'heat', durationSec: 600 },
      { phase: 'cold', durationSec: 120 },
    ],
    saunaTemp: 8_500,
    visibility: 'private',
  },
  { ...at('2027-01-06T07:00'), activity: 'cold_shower', durationSec: 60 },
];

describe.each(RELEASES)('from %s', (release) => {
  test('an export imports with every value', async () => {
    await loadDeviceValues();
    await loadProfile();
    await savePlace({ id: randomUUID(), name: 'Sørenga', lat: 60, lon: 11, isPublic: false });
    jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true });
    await importFile(fixture(release, 'export.csv'));
    const log = await readLog();
    expect(log).toMatchObject(LOG);
    expect(await readPlace(log[3].placeId)).toMatchObject({ name: 'Sørenga' });
  });

  test('a phone opens with its log, plan and timer, and goes on syncing', async () => {
    // The app stays connected between tests, so the launch's migration is called here.
    disk.sqlite = new Database(fixture(release, 'phone.db'));
    await migrate(connectTo(() => disk.sqlite) as any);
    const keychain = JSON.parse(String(fixture(release, 'keychain.json')));
    for (const key in keychain) await setItemAsync(key, keychain[key]);
    await server.restore(String(fixture(release, 'server.sql')));
    connect(server);
    await openApp({ now: NOW });
    await pass(5_000);

    const fromWatch = { ...at('2027-01-06T09:00'), activity: 'sauna', externalId: 'watch-1' };
    const log = await readLog();
    expect(log).toMatchObject([...LOG, fromWatch]);
    expect(await readPlace(log[3].placeId)).toMatchObject({ name: 'Sørenga', lat: 59.9 });
    expect(currentSettings().units).toBe('F');
    expect(savedRun.get()).toMatchObject({ status: 'running', targetSec: 120 });
    const shown = (id) => screen.getByTestId(id, { includeHiddenElements: true });
    expect(shown('cold-minutes')).toHaveTextContent('6/11');
    expect(shown('today-plan')).toHaveTextContent(/0:45/);
    expect(
      await server.sql("select activity from sessions where local_date = '2027-01-06' order by 1"),
    ).toEqual([{ activity: 'cold_shower' }, { activity: 'sauna' }]);
  });
});
