import { sessionSchema } from '@/core/sessions/session-schema';
import { db } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { useNotice } from '@/lib/notices/notices';
import { readLatestSessions } from '@/lib/sessions/session-reads';
import { deleteSession, saveSession } from '@/lib/sessions/session-writes';
import { startWatchLink } from '@/lib/watch/start-watch-link';
import { countWaiting } from '@/lib/watch/watch-inbox';
import { createLocalWatchLink } from '@/lib/watch/watch-link';

import { appleWatch } from '../helpers/setup-device';
import { become, runningService, settle } from './people';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const MESSAGE = {
  externalId: 'watch-1',
  activity: 'ice_bath',
  startedAt: '2027-01-06T06:00:00Z',
  durationSec: 120.4,
  waterTempC: 4.3,
};

const service = runningService(startWatchLink);
const log = () => readLatestSessions(10);

async function send(...messages) {
  appleWatch.listener(messages);
  await settle();
}

async function subscribeAs(id, options = {}) {
  await become(id, { isPro: true, ...options });
  await settle();
}

test('a message becomes a valid session from the watch', async () => {
  await subscribeAs(2);
  await send(MESSAGE);
  const [session] = await log();
  expect(sessionSchema(Date.now()).parse(session)).toMatchObject({
    source: 'watch',
    externalId: 'watch-1',
    activity: 'ice_bath',
    startedAt: +new Date('2027-01-06T07:00'),
    utcOffsetMin: 60,
    durationSec: 120,
    waterTemp: 430,
  });
});

test('a contrast session keeps its rounds and its own zone', async () => {
  const rounds = [{ phase: 'heat', durationSec: 100 }];
  await subscribeAs(2);
  await send({ ...MESSAGE, activity: 'contrast', rounds, utcOffsetMin: -300, saunaTempC: 80 });
  expect(await log()).toMatchObject([{ rounds, utcOffsetMin: -300, saunaTemp: 8000 }]);
});

test('a repeat adds nothing, undoes no edit, and does not outlive a deletion', async () => {
  await subscribeAs(2);
  await send(MESSAGE, MESSAGE);
  const [session] = await log();
  await saveSession({ ...session, note: 'Edited' });
  await send(MESSAGE);
  expect(await log()).toMatchObject([{ note: 'Edited' }]);
  await deleteSession(session.id);
  await send(MESSAGE);
  expect([await log(), await countWaiting()]).toEqual([[], 0]);
});

test("the id is the same on a person's other phone, and stamped to lose to any change", async () => {
  const ids = [];
  for (const [profile, userId] of [
    [2, 'one'],
    [3, 'one'],
    [4, 'another'],
  ]) {
    await subscribeAs(profile, { userId });
    await send(MESSAGE);
    ids.push((await log())[0].id);
  }
  expect(ids[1]).toBe(ids[0]);
  expect(ids[2]).not.toBe(ids[0]);
  const versions = await db.select().from(recordVersions);
  expect(versions[0]).toMatchObject({ updatedAt: Date.parse(MESSAGE.startedAt), unsent: true });
});

test('a message waits, through a restart, for its own owner to subscribe', async () => {
  await become(2);
  await send(MESSAGE);
  await service.relaunch();
  expect([await log(), await countWaiting()]).toEqual([[], 1]);
  await subscribeAs(3);
  expect(await log()).toEqual([]);
  await subscribeAs(2);
  expect(await log()).toHaveLength(1);
});

test('a message queued before launch, with no account, reaches the first subscriber', async () => {
  appleWatch.queued.push(MESSAGE);
  await service.relaunch();
  await subscribeAs(2);
  expect(await log()).toHaveLength(1);
});

test.each([
  [{ waterTempC: 55 }, /Water must be a number from .2.0.°C to 40.0.°C/],
  [{ startedAt: '2027-01-07T06:00:00Z' }, /cannot start in the future/],
  [{ startedAt: 'yesterday' }, /“startedAt” is missing or cannot be read/],
  [{ externalId: '' }, /“externalId”/],
  [{ externalId: undefined }, /“externalId”/],
  [{ activity: 'run' }, /The activity must be/],
  [{ durationSec: 0 }, /1 second to 3 hours/],
])('%j is refused with its cause, and the next is added', async (fields, cause) => {
  await subscribeAs(2);
  await send({ ...MESSAGE, ...fields }, { ...MESSAGE, externalId: 'good' });
  expect(useNotice.getState().notice.message).toMatch(cause);
  expect(await log()).toMatchObject([{ externalId: 'good' }]);
});

test('the local link holds messages while nobody listens', () => {
  const link = createLocalWatchLink('linked');
  const heard = [];
  link.send(1);
  const stop = link.listen((messages) => heard.push(...messages));
  link.send(2);
  stop();
  link.send(3);
  expect(heard).toEqual([1, 2]);
});

test('Android and the web have no link', async () => {
  expect(await require('@/lib/watch/system-watch.ts').systemWatch.status()).toBe('unavailable');
});
