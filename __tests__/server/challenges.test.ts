import { randomUUID } from 'node:crypto';

import { addDays, todayAt } from '@/core/calendar';

import { befriend, itemsAt, signUpAll, statusesOf } from '../friends/people';
import { PASSWORD, testServer } from '../helpers/server';
import { sessionAt } from '../helpers/sessions';

const server = testServer();
const day = (offset: number) => addDays(todayAt(Date.now()), offset);
const dip = (offset: number, fields = {}) => sessionAt(`${day(offset)}T00:30`, fields);

const create = (user, fields = {}) =>
  user.post('/challenges', {
    id: randomUUID(),
    metric: 'cold_minutes',
    goal: 11,
    startsOn: day(-3),
    endsOn: day(3),
    timeZone: 'Europe/Oslo',
    inviteeIds: [],
    ...fields,
  });

async function twoMembers() {
  const [one, two] = await signUpAll(server, 'one', 'two');
  await befriend(one, two);
  const path = `/challenges/${(await create(one, { inviteeIds: [two.id] })).body.id}`;
  await two.post(`${path}/join`);
  const board = async (user) =>
    (await user.get(`${path}/leaderboard`)).body.standings.map(
      ({ rank, person, total }) => `${rank} ${person.handle} ${total}`,
    );
  return { one, two, path, board };
}

it('counts shared sessions on its days, and no private or imported one', async () => {
  const { one, two, board } = await twoMembers();
  await two.save('session', dip(-3, { durationSec: 330 }), dip(-2, { durationSec: 329 }));
  await one.save(
    'session',
    dip(-4),
    dip(-1, { visibility: 'private' }),
    dip(-2, { source: 'import' }),
    dip(-3, { activity: 'sauna' }),
  );
  expect(await board(one)).toEqual(['1 two 10', '2 one 0']);
});

it('gives nothing for going past the goal', async () => {
  const { one, two, board } = await twoMembers();
  await one.save('session', dip(-1, { durationSec: 660 }));
  await two.save('session', dip(-1, { durationSec: 1800 }));
  expect(await board(one)).toEqual(['1 one 11', '1 two 11']);
});

it('is not there for a stranger, and has no leaderboard for someone only invited', async () => {
  const [owner, guest, stranger] = await signUpAll(server, 'owner', 'guest', 'stranger');
  await befriend(owner, guest);
  const { id } = (await create(owner)).body;
  const path = `/challenges/${id}`;
  await owner.post(`${path}/invitations`, { personId: guest.id });

  const tries = [
    stranger.get(path),
    stranger.get(`${path}/leaderboard`),
    stranger.post(`${path}/join`),
    stranger.post(`${path}/leave`),
    create(stranger, { id }),
    guest.get(`${path}/leaderboard`),
    owner.post(`${path}/invitations`, { personId: stranger.id }),
  ];
  expect(await statusesOf(tries)).toEqual(Array(7).fill(404));
  expect(await itemsAt(guest, '/challenges')).toMatchObject([{ invitedBy: { handle: 'owner' } }]);
  await guest.put(`/friends/${owner.id}/block`);
  expect(await itemsAt(guest, '/challenges')).toEqual([]);
});

it('hides members who have blocked each other', async () => {
  const { one, two, board } = await twoMembers();
  await one.put(`/friends/${two.id}/block`);
  expect([await board(one), await board(two)]).toEqual([['1 one 0'], ['1 two 0']]);
});

it('holds a free account to one active challenge under concurrent requests', async () => {
  const [me, host] = [await server.signUp('free'), await server.signUp('host', { pro: true })];
  await befriend(me, host);
  const invitations = await Promise.all([1, 2].map(() => create(host, { inviteeIds: [me.id] })));
  const joins = invitations.map(({ body }) => me.post(`/challenges/${body.id}/join`));
  const statuses = await statusesOf([...joins, create(me), create(me)]);
  expect(statuses.slice(1)).toEqual([402, 402, 402]);
  expect(statuses[0]).toBeLessThan(300);

  await server.sql('update challenges set ends_at = 1');
  const id = randomUUID();
  expect(await statusesOf([create(me, { id }), create(me, { id })])).toEqual([201, 201]);
});

it('outlives its maker’s account, and goes when its last member leaves', async () => {
  const { one, two, path, board } = await twoMembers();
  await one.delete('/me', { password: PASSWORD });
  expect(await board(two)).toEqual(['1 two 0']);
  await two.post(`${path}/leave`);
  expect(await server.sql('select id from challenges')).toEqual([]);
});

it.each([
  [{ goal: 0 }, 'goal'],
  [{ endsOn: day(-4) }, 'endsOn'],
  [{ endsOn: day(-2) }, 'endsOn'],
  [{ endsOn: day(400) }, 'endsOn'],
  [{ startsOn: '2027-02-30' }, 'startsOn'],
  [{ timeZone: 'Nowhere' }, 'timeZone'],
])('refuses %j', async (fields, field) => {
  const { status, body } = await create(await server.signUp(), fields);
  expect([status, body.error.field]).toEqual([400, field]);
  expect(await server.sql('select id from challenges')).toEqual([]);
});
