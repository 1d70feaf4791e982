import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { ACTIVITIES, PHASES, VISIBILITIES } from '@/core/sessions/session';
import { TEMPERATURE_BOUNDS } from '@/core/temperature';
import { transact } from '@/db/connection';
import { putPlaceRows } from '@/lib/places/place-rows';
import { loadProfile } from '@/lib/profiles/active-profile';
import { writeSessions } from '@/lib/sessions/session-writes';

import { disk } from '../helpers/fake-sqlite';
import { sessionAt } from '../helpers/sessions';
import { exportFile, importFile, readLog } from './log';

const PLACE = { id: randomUUID(), name: '=Sørenga, "east"', lat: 59.9, lon: 10.7, isPublic: false };
const AWKWARD = [...`=+-@'",; \t\n\rå🥶`, '\r\n', 'NA', 'NaN', 'word'];

const anySession = fc
  .record({
    activity: fc.constantFrom(...ACTIVITIES),
    startedAt: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2026, 0) }),
    utcOffsetMin: fc.integer({ min: -840, max: 840 }),
    durationSec: fc.integer({ min: 1, max: 3600 }),
    rounds: fc.array(
      fc.record({
        phase: fc.constantFrom(...PHASES),
        durationSec: fc.integer({ min: 1, max: 600 }),
      }),
      { maxLength: 12 },
    ),
    waterTemp: fc.option(fc.integer(TEMPERATURE_BOUNDS.waterTemp)),
    airTemp: fc.option(fc.integer(TEMPERATURE_BOUNDS.airTemp)),
    saunaTemp: fc.option(fc.integer(TEMPERATURE_BOUNDS.saunaTemp)),
    feel: fc.option(fc.integer({ min: 1, max: 5 })),
    note: fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 6 }),
    visibility: fc.constantFrom(...VISIBILITIES),
    placeId: fc.constantFrom(null, PLACE.id),
  })
  .map(({ rounds, ...fields }) =>
    sessionAt('2026-01-01', {
      ...fields,
      ...(fields.activity === 'contrast' && { rounds, durationSec: fields.durationSec + 7200 }),
    }),
  );

beforeEach(async () => {
  await loadProfile();
  await transact((tx) => putPlaceRows(tx, 1, [PLACE]));
});

test('export then import changes nothing, and fills an empty log with the same sessions', async () => {
  const anyLog = fc.uniqueArray(anySession, {
    minLength: 1,
    maxLength: 30,
    size: 'max',
    selector: ({ startedAt }) => Math.floor(startedAt / 1000),
  });
  const property = fc.asyncProperty(anyLog, async (sessions) => {
    disk.sqlite.exec('DELETE FROM sessions');
    await transact((tx) => writeSessions(tx, sessions));
    const [before, file] = [await readLog(), await exportFile()];
    expect(await importFile(file)).toMatchObject({ added: [], refused: [] });

    disk.sqlite.exec('DELETE FROM sessions');
    await importFile(file);
    expect(await readLog()).toEqual(before);
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});

test('writes formulas as text and temperatures as numbers', async () => {
  const session = sessionAt('2026-05-25T09:03', { airTemp: -155, note: '=1+1', placeId: PLACE.id });
  await transact((tx) => writeSessions(tx, [session]));
  expect((await exportFile()).toString().split('\r\n')).toEqual([
    '\uFEFFactivity,startedAt,durationSec,waterTempC,airTempC,saunaTempC,feel,note,rounds,visibility,place',
    `ice_bath,2026-05-25T09:03:00+02:00,180,,-1.55,,,'=1+1,,friends,"'=Sørenga, ""east"""`,
    '',
  ]);
});
