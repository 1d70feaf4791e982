import { randomUUID } from 'node:crypto';

import { testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';

const server = testServer();
const dip = (fields = {}) => sessionAt('2025-01-06T07:00', fields);
const place = (name, isPublic, lat = 59.9) => ({
  id: randomUUID(),
  name,
  lat,
  lon: 10.7,
  isPublic,
});
const change = (data, updatedAt = 1_000, baseUpdatedAt = null) => ({
  kind: 'session',
  id: data.id,
  data,
  updatedAt,
  baseUpdatedAt,
});
const deletion = (data, updatedAt, base) => ({ ...change(data, updatedAt, base), data: null });
const sync = async (user, changes = [], cursor = null, sentAt = Date.now()) =>
  (await user.post('/sessions/sync', { cursor, sentAt, changes })).body;

describe('sync', () => {
  test('a late upload reaches a phone that has synced since it was logged', async () => {
    const user = await server.signUp();
    const { cursor } = await sync(user, [change(dip(), 3_000)]);
    const late = dip();
    await sync(user, [change(late, 1_000)]);
    expect((await sync(user, [], cursor)).records).toMatchObject([{ data: late }]);
  });

  test('a retry changes nothing, and a deletion wipes the contents for good', async () => {
    const user = await server.signUp();
    const session = dip({ note: 'a secret' });
    const first = await sync(user, [change(session)]);
    expect(await sync(user, [change(session)])).toMatchObject({
      cursor: first.cursor,
      results: [{ status: 'saved' }],
    });
    await sync(user, [deletion(session, 2_000, 1_000)]);
    expect((await sync(user, [change(session)])).results).toMatchObject([
      { status: 'superseded', record: { data: null } },
    ]);
    expect(await server.sql('select data from sync_records')).toEqual([{ data: null }]);
    expect(await server.sql('select * from sessions')).toEqual([]);
  });

  test('the later of two conflicting edits wins, and is private if either was', async () => {
    const user = await server.signUp();
    const session = dip();
    await sync(user, [
      change(session),
      change({ ...session, visibility: 'private' }, 2_000, 1_000),
    ]);
    const { results } = await sync(user, [change({ ...session, note: 'later' }, 3_000, 1_000)]);
    expect(results[0].record.data).toMatchObject({ note: 'later', visibility: 'private' });
  });

  test('a phone whose clock is a day fast is told so, and nothing is stored', async () => {
    const user = await server.signUp();
    expect(await sync(user, [change(dip())], null, Date.now() + 86_400_000)).toMatchObject({
      clockOff: true,
      results: [],
      records: [],
    });
  });

  test('a watch message makes one session, and none after its deletion', async () => {
    const user = await server.signUp();
    const [first, second, third] = [1, 2, 3].map(() => dip({ source: 'watch', externalId: 'w1' }));
    await sync(user, [change(first), change(second)]);
    expect(await server.sql('select id from sessions')).toEqual([{ id: first.id }]);
    await sync(user, [deletion(first, 2_000, 1_000)]);
    await sync(user, [change(third, 3_000)]);
    expect(await server.sql('select id from sessions')).toEqual([]);
  });

  test("a bad record and someone else's id are refused, and block nothing", async () => {
    const [owner, user] = [await server.signUp(), await server.signUp()];
    const theirs = dip();
    await sync(owner, [change(theirs)]);
    const { results, records } = await sync(user, [
      change(dip({ waterTemp: 9_000 })),
      deletion(theirs, 2_000, 1_000),
      { ...change(dip()), id: 'x' },
      change(dip()),
    ]);
    expect(results).toMatchObject([
      { error: { messageKey: 'sessions.errors.waterTemp' } },
      { error: { code: 'not_found' } },
      { error: { field: 'id' } },
      { status: 'saved' },
    ]);
    expect(records).toEqual([]);
    expect((await sync(owner)).records).toMatchObject([{ data: theirs }]);
  });

  test('text that PostgreSQL cannot hold syncs as it was typed, and blocks nothing', async () => {
    const user = await server.signUp();
    const text = 'Nul \0, half \ud83e, \\u0000 and "å" 🥶';
    const [lake, session] = [place(text, true), dip({ note: text })];
    await sync(user, [{ ...change(lake), kind: 'place' }, change(session)]);
    expect((await sync(user)).records).toMatchObject([{ data: lake }, { data: session }]);
    expect(await server.sql('select name from places')).toEqual([
      { name: 'Nul \ufffd, half \ufffd, \\u0000 and "å" 🥶' },
    ]);
  });

  test('concurrent syncs by one user are all pulled, once, in pages', async () => {
    const user = await server.signUp();
    const batches = Array.from({ length: 8 }, () =>
      Array.from({ length: 80 }, () => change(dip())),
    );
    await Promise.all(batches.map((batch) => sync(user, batch)));
    const first = await sync(user);
    const second = await sync(user, [], first.cursor);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    const ids = (list) => list.map(({ id }) => id).sort();
    expect(ids([...first.records, ...second.records])).toEqual(ids(batches.flat()));
  });

  test('a cursor that this database never gave out starts over', async () => {
    expect((await sync(await server.signUp(), [], `${randomUUID()}_7`)).startOver).toBe(true);
  });

  test('too many changes, too many bytes and broken JSON each get their code', async () => {
    const user = await server.signUp();
    const send = async (text) =>
      (await server.request('POST', '/sessions/sync', { token: user.token, text })).body.error.code;
    expect((await sync(user, Array(501).fill(change(dip())))).error.code).toBe('batch_too_large');
    expect(await send(' '.repeat(1024 * 1024 + 1))).toBe('body_too_large');
    expect(await send('{')).toBe('invalid_json');
  });
});

describe('places', () => {
  test('search finds public places in any case, nearest first', async () => {
    const [owner, user] = [await server.signUp(), await server.signUp()];
    await owner.save(
      'place',
      place('Ål far', true, 69),
      place('Ål near', true),
      place('Ål home', false),
    );
    const { body } = await user.get(`/places?q=${encodeURIComponent('ål')}&lat=60&lon=10`);
    expect(body.places).toMatchObject([{ name: 'Ål near', latestWater: null }, { name: 'Ål far' }]);
  });

  test('others see only shared nature swims, by the hour, and no private place', async () => {
    const [owner, user] = [await server.signUp(), await server.signUp()];
    const [lake, home] = [place('Lake', true), place('Home', false)];
    const swim = (fields) =>
      sessionAt('2025-01-06T07:42', {
        activity: 'nature_swim',
        placeId: lake.id,
        waterTemp: 100,
        ...fields,
      });
    await owner.save('place', lake, home);
    await owner.save(
      'session',
      ...[
        { waterTemp: 400 },
        { visibility: 'private' },
        { source: 'import' },
        { activity: 'ice_bath' },
      ].map(swim),
    );

    const reading = {
      placeId: lake.id,
      temp: 400,
      observedAt: Date.parse('2025-01-06T07:00'),
      source: 'community',
    };
    expect((await user.get(`/places/${lake.id}/water`)).body.readings).toEqual([reading]);
    expect((await user.get('/places')).body.places[0].latestWater).toEqual(reading);
    expect((await owner.get(`/places/${lake.id}/water`)).body.readings).toHaveLength(4);
    expect((await user.get(`/places/${home.id}/water`)).status).toBe(404);
  });
});

test("no route answers without a token, or shows anything of one user's to another", async () => {
  const open = [
    '/health',
    '/auth/signup',
    '/auth/signin',
    '/auth/recover',
    '/billing/plans',
    '/logos/:id',
  ];
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const home = place('Secret home', false);
  const session = dip({ note: 'Secret note', placeId: home.id, waterTemp: 400 });
  await owner.save('place', home);
  await owner.save('session', session);
  const before = await sync(owner);

  const routes = (await server.routes()).filter(
    ({ method, path }) => method !== 'ALL' && !open.includes(path.slice(4)),
  );
  expect(routes.length).toBeGreaterThan(10);
  const signOutLast = [...routes].sort(
    (a, b) => +a.path.endsWith('signout') - +b.path.endsWith('signout'),
  );
  for (const { method, path } of signOutLast) {
    for (const id of [owner.id, home.id, session.id]) {
      const address = path.slice(4).replace(/:\w+/g, id);
      const body =
        method === 'GET' ? undefined : { cursor: before.cursor, sentAt: Date.now(), changes: [] };
      expect([address, (await server.request(method, address, { body })).status]).toEqual([
        address,
        401,
      ]);
      const reply = await server.request(method, address, { token: stranger.token, body });
      expect([address, reply.status < 500]).toEqual([address, true]);
      expect(reply.bytes.toString()).not.toContain('Secret');
    }
  }
  expect((await sync(owner)).records).toEqual(before.records);
});
