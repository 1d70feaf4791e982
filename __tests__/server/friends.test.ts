import { randomUUID } from 'node:crypto';

import { ask, befriend, itemsAt, signUpAll, statusesOf } from '../friends/people';
import { testServer } from '../helpers/server';
import { sessionAt } from '../helpers/sessions';

const server = testServer();
const SEVEN = [...'1234567'].map((digit) => `user${digit}`);
const dip = (fields = {}) => sessionAt('2025-01-06T07:00', fields);
const place = (name, isPublic) => ({ id: randomUUID(), name, lat: 59.9, lon: 10.7, isPublic });

describe('friendships', () => {
  it('finds a handle by its start, and takes wildcards as text', async () => {
    const [me] = await signUpAll(server, 'searcher', 'sea', 'seal');
    expect(await itemsAt(me, '/people?q=@SEA')).toMatchObject([
      { handle: 'sea', relation: 'none' },
      { handle: 'seal' },
    ]);
    for (const q of ['%25', 's_a', '']) expect(await itemsAt(me, `/people?q=${q}`)).toEqual([]);
  });

  it('lets only the person who was asked accept', async () => {
    const [one, two] = await signUpAll(server, 'one', 'two');
    await ask(one, two);
    expect((await one.post(`/friends/${two.id}/accept`)).status).toBe(404);
    expect((await ask(one, one)).body.error.code).toBe('own_account');
    expect(await itemsAt(two, '/friends?relation=received')).toMatchObject([{ handle: 'one' }]);
  });

  it('makes one friendship of requests that cross', async () => {
    const [one, two] = await signUpAll(server, 'one', 'two');
    expect(await statusesOf([ask(one, two), ask(two, one)])).toEqual([204, 204]);
    expect(await itemsAt(one, '/friends')).toMatchObject([{ handle: 'two', relation: 'friend' }]);
  });

  it('holds a free account to five when it sends at once, and not a subscriber', async () => {
    const [me, ...others] = await signUpAll(server, 'free', ...SEVEN);
    const askAll = () => statusesOf(others.map((other) => ask(me, other)));
    expect(await askAll()).toEqual([204, 204, 204, 204, 204, 402, 402]);
    await me.post('/billing/purchase', { plan: 'monthly' });
    expect(await askAll()).toEqual(Array(7).fill(204));
  });

  it('holds a free account to five when it accepts at once', async () => {
    const [me, ...others] = await signUpAll(server, 'free', ...SEVEN);
    await Promise.all(others.map((other) => ask(other, me)));
    const accepted = await statusesOf(others.map(({ id }) => me.post(`/friends/${id}/accept`)));
    expect(accepted).toEqual([204, 204, 204, 204, 204, 402, 402]);
  });

  it('hides two people from each other until the one who blocked lifts it', async () => {
    const [one, two] = await signUpAll(server, 'one', 'two');
    const session = dip();
    await befriend(one, two);
    await one.save('session', session);
    await two.save('session', dip());
    await two.post('/snowflakes', { sessionId: session.id });
    await one.put(`/friends/${two.id}/block`);
    await two.delete(`/friends/${one.id}/block`);

    const lists = ['/friends', '/friends/feed', '/snowflakes', '/snowflakes?box=sent'];
    for (const path of [...lists, '/people?q=one', '/people?q=two']) {
      expect([await itemsAt(one, path), await itemsAt(two, path)]).toEqual([[], []]);
    }
    const tries = [two.get('/people/one'), ask(two, one), ask(one, two)];
    expect(await statusesOf(tries)).toEqual([404, 404, 404]);
    expect(await itemsAt(one, '/friends?relation=blocked')).toMatchObject([{ handle: 'two' }]);

    await one.delete(`/friends/${two.id}/block`);
    expect((await two.get('/people/one')).body.relation).toBe('none');
  });
});

describe('the feed', () => {
  it('shows accepted friends no private session, note, feel or private place', async () => {
    const [me, friend] = await signUpAll(server, 'reader', 'friend');
    const [home, pier] = [place('Home tub', false), place('Pier', true)];
    const atHome = dip({ placeId: home.id, note: 'secret', feel: 2, waterTemp: 400 });
    await friend.save('place', home, pier);
    await friend.save(
      'session',
      atHome,
      dip({ visibility: 'private' }),
      sessionAt('2025-01-07T07:00', { placeId: pier.id }),
    );
    await ask(me, friend);
    expect(await itemsAt(me, '/friends/feed')).toEqual([]);

    await friend.post(`/friends/${me.id}/accept`);
    expect(await itemsAt(me, '/friends/feed')).toEqual([
      expect.objectContaining({ placeName: 'Pier' }),
      {
        id: atHome.id,
        person: { id: friend.id, handle: 'friend', displayName: 'friend' },
        activity: 'ice_bath',
        startedAt: atHome.startedAt,
        utcOffsetMin: 60,
        durationSec: 180,
        waterTemp: 400,
        airTemp: null,
        saunaTemp: null,
        placeName: null,
        cheered: false,
      },
    ]);
    await friend.delete(`/friends/${me.id}`);
    expect(await itemsAt(me, '/friends/feed')).toEqual([]);
  });

  it('pages through sessions of the same instant with no gap or repeat', async () => {
    const [me, ...friends] = await signUpAll(server, 'reader', 'one', 'two');
    for (const friend of friends) {
      await befriend(me, friend);
      await friend.save('session', ...Array.from({ length: 25 }, () => dip()));
    }
    const first = (await me.get('/friends/feed')).body;
    const second = (await me.get(`/friends/feed?cursor=${first.next}`)).body;
    expect([first.items.length, second.items.length, second.next]).toEqual([30, 20, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(50);
  });
});

describe('snowflakes', () => {
  it('keeps one for each sender and session, through an edit', async () => {
    const [me, friend] = await signUpAll(server, 'sender', 'friend');
    const session = dip();
    await befriend(me, friend);
    await friend.save('session', session);
    const send = () => me.post('/snowflakes', { sessionId: session.id });
    expect(await statusesOf([send(), send()])).toEqual([204, 204]);
    await friend.save('session', { ...session, durationSec: 60 });

    expect(await itemsAt(friend, '/snowflakes')).toMatchObject([{ person: { handle: 'sender' } }]);
    expect(await itemsAt(me, '/snowflakes?box=sent')).toHaveLength(1);
    expect(await itemsAt(me, '/friends/feed')).toMatchObject([{ cheered: true }]);

    await friend.save('session', { ...session, visibility: 'private' });
    expect(await itemsAt(me, '/snowflakes?box=sent')).toEqual([]);
  });

  it('refuses a private session, a stranger’s and one’s own alike', async () => {
    const [me, friend, stranger] = await signUpAll(server, 'sender', 'friend', 'stranger');
    await befriend(me, friend);
    const owners = [friend, stranger, me];
    for (const [index, session] of [dip({ visibility: 'private' }), dip(), dip()].entries()) {
      await owners[index].save('session', session);
      const { status, body } = await me.post('/snowflakes', { sessionId: session.id });
      expect([status, body.error.code]).toEqual([404, 'session_not_shared']);
    }
  });
});
