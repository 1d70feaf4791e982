import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { connect } from '@/__tests__/helpers/account';
import { disk } from '@/__tests__/helpers/fake-sqlite';
import { testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { UnreachableError } from '@/lib/api/api-errors';
import { saveToken } from '@/lib/api/token-store';
import { putPlaceRows } from '@/lib/places/place-rows';
import { deleteSession, saveSession } from '@/lib/sessions/session-writes';
import { recordChanges } from '@/lib/sync/record-changes';
import { syncProfile } from '@/lib/sync/sync-profile';

const DAY_MS = 86_400_000;
const server = testServer();
const dip = (fields = {}) => sessionAt('2025-01-06T07:00', fields);
const logOf = (phone) =>
  disk.sqlite
    .prepare('select id, note, visibility from sessions where profile_id = ? order by id')
    .all(phone);

/** One person's phones, each a profile of its own whose clock is off by so much. */
async function phones(...clockErrors: number[]) {
  const { id: userId, token } = await server.signUp();
  const rows = clockErrors.map((clockSkewMs, index) => ({
    serverUrl: `https://${index}.test`,
    userId,
    clockSkewMs,
    signedIn: true,
    settings: DEFAULT_SETTINGS,
  }));
  const made = await transact((tx) => tx.insert(profiles).values(rows).returning().all());
  for (const { id } of made) await saveToken(id, token);
  return made.map(({ id }) => id);
}
async function sync(...list: number[]) {
  for (const phone of list) await syncProfile(phone);
}

let network: ReturnType<typeof connect>;
beforeEach(() => void (network = connect(server)));

test('what two phones add offline ends up on both, a place too', async () => {
  const [a, b] = await phones(0, 0);
  const place = { id: randomUUID(), name: 'Jetty', lat: 60, lon: 10, isPublic: false };
  await saveSession(dip(), a);
  await transact(async (tx) => {
    await putPlaceRows(tx, a, [place]);
    await recordChanges(tx, { profileId: a, kind: 'place', ids: [place.id] });
  });
  await saveSession(dip(), b);
  await sync(b, a, b);
  expect(logOf(a)).toHaveLength(2);
  expect(logOf(b)).toEqual(logOf(a));
  expect(disk.sqlite.prepare('select name from places where profile_id = ?').all(b)).toEqual([
    { name: 'Jetty' },
  ]);
});

test("B's later edit stands when A's clock is a day fast, and a deletion is for good", async () => {
  const [a, b] = await phones(DAY_MS, 0);
  const session = dip();
  await saveSession({ ...session, note: 'A' }, a);
  await sync(a, b);
  await saveSession({ ...session, note: 'B' }, b);
  await sync(b, a);
  expect(logOf(a)).toMatchObject([{ note: 'B' }]);
  await deleteSession(session.id, a);
  await sync(a, b, a, b);
  expect([logOf(a), logOf(b)]).toEqual([[], []]);
});

test('an edit made during its own upload is not lost', async () => {
  const [a, b] = await phones(0, 0);
  const session = dip();
  await saveSession(session, a);
  const send = globalThis.fetch;
  globalThis.fetch = async (...args) => {
    globalThis.fetch = send;
    await saveSession({ ...session, note: 'meanwhile' }, a);
    return send(...args);
  };
  await sync(a, b);
  expect(logOf(b)).toMatchObject([{ note: 'meanwhile' }]);
});

describe('after a lost reply', () => {
  const session = dip();
  const hidden = { ...session, visibility: 'private' as const };
  async function syncUnheard(phone: number) {
    network.losesReplies = true;
    await expect(sync(phone)).rejects.toBeInstanceOf(UnreachableError);
    network.losesReplies = false;
  }

  test('the retry leaves alone what another phone has shared since', async () => {
    const [a, b] = await phones(0, 0);
    await saveSession(hidden, a);
    await syncUnheard(a);
    await sync(b);
    await saveSession(session, b);
    await sync(b, a, b);
    expect([...logOf(a), ...logOf(b)].map((row) => row.visibility)).toEqual(['friends', 'friends']);
  });

  test("the phone's next edit is no conflict with its own upload", async () => {
    const [a] = await phones(0);
    await saveSession(hidden, a);
    await syncUnheard(a);
    await saveSession(session, a);
    await sync(a);
    expect(logOf(a)).toMatchObject([{ visibility: 'friends' }]);
    expect(await server.sql('select visibility from sessions')).toEqual([
      { visibility: 'friends' },
    ]);
  });

  test('what another phone hid meanwhile stays hidden', async () => {
    const [a, b] = await phones(0, 0);
    await saveSession(session, a);
    await sync(a, b);
    await saveSession(hidden, b);
    await sync(b);
    await saveSession({ ...session, note: 'first' }, a);
    await syncUnheard(a);
    await saveSession({ ...session, note: 'second' }, a);
    await sync(a);
    expect(logOf(a)).toMatchObject([{ note: 'second', visibility: 'private' }]);
  });
});

test('a phone uploads again to a server that has lost its data', async () => {
  const [a] = await phones(0);
  await saveSession(dip(), a);
  await sync(a);
  await server.sql('truncate sync_records, sync_commits, sessions cascade');
  await sync(a);
  expect(await server.sql('select id from sessions')).toHaveLength(1);
});

test('three phones with wrong clocks and a bad network converge, and lose no session', async () => {
  const step = fc.tuple(
    fc.nat(2),
    fc.constantFrom('add', 'add', 'edit', 'hide', 'delete', 'sync', 'sync', 'offline', 'lose'),
    fc.nat(),
  );
  const clockError = fc.constantFrom(0, 20_000, -20_000, DAY_MS, -DAY_MS);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(clockError, clockError, clockError),
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (errors, steps) => {
        const all = await phones(...errors);
        const neverDeleted = new Set<string>();
        for (const [index, action, number] of steps) {
          const phone = all[index];
          const log = logOf(phone);
          const known = log[number % log.length];
          Object.assign(network, { online: action !== 'offline', losesReplies: action === 'lose' });
          if (action === 'add') {
            const session = dip();
            neverDeleted.add(session.id);
            await saveSession(session, phone);
          } else if (known && action === 'delete') {
            neverDeleted.delete(known.id);
            await deleteSession(known.id, phone);
          } else if (known && ['edit', 'hide'].includes(action)) {
            await saveSession(
              dip({
                ...known,
                note: `${number}`,
                ...(action === 'hide' && { visibility: 'private' }),
              }),
              phone,
            );
          } else {
            await syncProfile(phone).catch((error) =>
              expect(error).toBeInstanceOf(UnreachableError),
            );
          }
        }
        Object.assign(network, { online: true, losesReplies: false });
        await sync(...all, ...all);
        expect(all.map(logOf)).toEqual(all.map(() => logOf(all[0])));
        expect(logOf(all[0]).map(({ id }) => id)).toEqual(
          expect.arrayContaining([...neverDeleted]),
        );
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
