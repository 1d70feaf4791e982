import Database from 'better-sqlite3';

import { connectTo, disk } from '@/__tests__/helpers/fake-sqlite';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { transact } from '@/db/connection';
import { migrate } from '@/db/migrate';
import { loadProfile } from '@/lib/profiles/active-profile';
import { readLatestSessions, readSession } from '@/lib/sessions/session-reads';
import { deleteSession, saveSession, writeSessions } from '@/lib/sessions/session-writes';
import { deviceValue, loadDeviceValues } from '@/lib/storage/device-value';

const version = () => disk.sqlite.prepare('SELECT updated_at, deleted FROM record_versions').get();

beforeEach(async () => {
  await loadDeviceValues();
  await loadProfile();
});

test('a session reads back as it was saved', async () => {
  const rounds = [{ phase: 'heat', durationSec: 120 }];
  const session = sessionAt('2026-06-01T07:00', { activity: 'contrast', rounds, note: "'; --" });
  await saveSession(session);
  expect(await readSession(session.id)).toEqual(session);
});

test('a deletion leaves a later marker and no contents', async () => {
  const session = sessionAt('2026-06-01T07:00');
  await saveSession(session);
  const saved = version();
  await deleteSession(session.id);
  expect(await readSession(session.id)).toBeNull();
  expect(version().deleted).toBe(1);
  expect(version().updated_at).toBeGreaterThan(saved.updated_at);
});

test('overlapping writes all land, and a failed one leaves nothing half done', async () => {
  const failed = transact(async (tx) => {
    await writeSessions(tx, [sessionAt('2026-06-01T07:00')]);
    throw new Error('interrupted');
  });
  const others = ['02', '03'].map((day) => saveSession(sessionAt(`2026-06-${day}T07:00`)));
  await expect(failed).rejects.toThrow('interrupted');
  await Promise.all(others);
  expect(await readLatestSessions(10)).toHaveLength(2);
});

test('a device value changes only once it is saved', async () => {
  const value = deviceValue('example', 1);
  await value.set(2);
  disk.failing = /insert/;
  await expect(value.set(3)).rejects.toThrow();
  expect(value.get()).toBe(2);
  await loadDeviceValues();
  expect(value.get()).toBe(2);
});

describe('migrations', () => {
  const first = "CREATE TABLE dips (note); INSERT INTO dips VALUES ('kept')";

  test('a failure rolls back, and the next launch can try again', async () => {
    const file = new Database(':memory:');
    const sqlite = connectTo(() => file);
    await migrate(sqlite, [first]);
    await expect(migrate(sqlite, [first, 'DELETE FROM dips; NOT SQL'])).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });
    await migrate(sqlite, [first, 'ALTER TABLE dips ADD feel']);
    expect(file.prepare('SELECT * FROM dips').all()).toEqual([{ note: 'kept', feel: null }]);
  });

  test('data from a newer release is left alone', async () => {
    const file = new Database(':memory:');
    const sqlite = connectTo(() => file);
    await migrate(sqlite, [first]);
    await expect(migrate(sqlite, [])).rejects.toMatchObject({ reason: 'newerData' });
  });
});
