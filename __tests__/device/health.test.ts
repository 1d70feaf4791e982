import { transact } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import {
  exportsToHealth,
  healthProblem,
  startHealthExport,
  switchHealthExport,
} from '@/lib/health/health-export';
import { createLocalHealthStore } from '@/lib/health/health-store';
import { showNotice, useNotice } from '@/lib/notices/notices';
import { readSession } from '@/lib/sessions/session-reads';
import { putSessionRows } from '@/lib/sessions/session-rows';
import { deleteSession, saveSession } from '@/lib/sessions/session-writes';

import { sessionAt } from '../helpers/sessions';
import { appleHealth } from '../helpers/setup-device';
import { become, runningService, settle } from './people';

const service = runningService(startHealthExport);
const notice = () => useNotice.getState().notice?.message;
const exported = () => appleHealth.workouts.map(({ metadata }) => metadata.HKSyncIdentifier);

async function log(fields = {}) {
  const session = sessionAt('2027-01-06T07:00', fields);
  await saveSession(session);
  await settle();
  return session;
}

beforeEach(() => switchHealthExport(true));

test('it asks only to write workouts', () => {
  expect(appleHealth.asked).toEqual([{ toShare: ['HKWorkoutTypeIdentifier'] }]);
});

test('a session is written once, under its id, with its time and nothing private', async () => {
  const { id } = await log({ note: 'Private', waterTemp: 400 });
  await service.relaunch();
  expect(appleHealth.saves).toBe(1);
  expect(appleHealth.workouts).toEqual([
    {
      type: 33,
      start: new Date('2027-01-06T07:00'),
      end: new Date('2027-01-06T07:03'),
      metadata: {
        HKSyncIdentifier: id,
        HKSyncVersion: expect.any(Number),
        HKWorkoutBrandName: 'Ice bath',
      },
    },
  ]);
});

test('an edit updates it, a deletion removes only it, and Undo brings it back', async () => {
  const [other, session] = [await log(), await log()];
  await log({ ...session, durationSec: 60 });
  expect(appleHealth.workouts.map(({ start, end }) => end - start)).toEqual([180_000, 60_000]);

  await deleteSession(session.id);
  await settle();
  expect(exported()).toEqual([other.id]);

  await log(session);
  expect(exported()).toEqual([other.id, session.id]);
});

test("another phone's session is not written, even after an edit here", async () => {
  const session = sessionAt('2027-01-05T07:00');
  await transact(async (tx) => {
    await putSessionRows(tx, 1, [session]);
    const version = { updatedAt: 5, baseUpdatedAt: 5, deleted: false, unsent: false };
    await tx
      .insert(recordVersions)
      .values({ profileId: 1, kind: 'session', id: session.id, ...version });
  });
  await log({ ...session, durationSec: 60 });
  expect(exported()).toEqual([]);
});

test('imports, and sessions from while it was off, are not written', async () => {
  await log({ source: 'import' });
  await switchHealthExport(false);
  await log();
  await switchHealthExport(true);
  await settle();
  expect(exported()).toEqual([]);
});

test('signing out removes nothing', async () => {
  await become(2);
  const { id } = await log();
  await become(1);
  await settle();
  expect(exported()).toEqual([id]);
});

test('a withdrawn permission is announced once, blocks no save, and is caught up', async () => {
  appleHealth.isAuthorized = false;
  const first = await log();
  expect(await readSession(first.id)).toEqual(first);
  expect(notice()).toMatch(/not allowed to save workouts/);

  showNotice(null);
  const second = await log();
  expect(notice()).toBeUndefined();

  appleHealth.isAuthorized = true;
  await service.relaunch();
  expect(exported().sort()).toEqual([first.id, second.id].sort());
  expect(healthProblem.get()).toBeNull();
});

test('a session that the store refuses holds up no other', async () => {
  appleHealth.refuses = ({ HKWorkoutBrandName }) => HKWorkoutBrandName === 'Sauna';
  await log({ activity: 'sauna', id: '00000000-0000-4000-8000-000000000000' });
  const { id } = await log();
  expect(exported()).toEqual([id]);
  expect(notice()).toBe('Your log is saved, but your health app was not updated: Store is locked');
});

test('it stays off when the user says no', async () => {
  appleHealth.userAllows = false;
  await switchHealthExport(true);
  expect(exportsToHealth.get()).toBe(false);
  expect(healthProblem.get()).toMatch(/not allowed/);
});

test('the local store keeps one workout for an id', async () => {
  const store = createLocalHealthStore(true);
  expect(await store.askToWrite()).toBe(true);
  await store.write({ id: 'a', title: 'Ice bath' });
  await store.write({ id: 'a', title: 'Sauna' });
  await store.write({ id: 'b', title: 'Contrast' });
  await store.remove('b');
  expect([...store.workouts.values()]).toEqual([{ id: 'a', title: 'Sauna' }]);
});
