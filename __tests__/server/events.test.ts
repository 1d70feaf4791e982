import { HOUR_MS } from '@/core/calendar';

import { itemsAt, signUpAll, statusesOf } from '../friends/people';
import { addEvent, addGroup, addPlace, idOf, OSLO, plan } from '../groups/club';
import { testServer } from '../helpers/server';
import { sessionAt } from '../helpers/sessions';

const server = testServer();

const answer = (user, event, status) => user.post(`${event}/rsvp`, { status });
const attendees = async (user, event) =>
  (await itemsAt(user, `${event}/attendees`))?.map(({ handle, answer }) => `${handle} ${answer}`);

async function scene({ hosted = true } = {}) {
  const [owner, member, stranger] = await signUpAll(server, 'owner', 'member', 'stranger');
  const [group, place] = [await addGroup(owner, [member]), await addPlace(owner)];
  const event = await addEvent(owner, place.id, hosted ? { groupId: idOf(group) } : {});
  return { owner, member, stranger, group, place, event };
}

it('names who is coming to the host group’s members, and gives others the counts', async () => {
  const { owner, member, stranger, group, event } = await scene();
  await answer(stranger, event, 'maybe');
  await answer(member, event, 'no');
  expect(await attendees(member, event)).toEqual(['owner going', 'stranger maybe']);
  expect((await stranger.get(`${event}/attendees`)).status).toBe(404);
  for (const path of [event, '/events', `${group}/events`]) {
    const text = (await stranger.get(path)).bytes.toString();
    expect(text).toContain('"going":1,"maybe":1');
    expect(text).not.toMatch(RegExp(`owner|${owner.id}`));
  }
  await member.post(`${group}/leave`);
  expect((await member.get(`${event}/attendees`)).status).toBe(404);
});

it('without a group, names them only to the planner and those who may come', async () => {
  const { member, event } = await scene({ hosted: false });
  expect(await attendees(member, event)).toBeUndefined();
  await answer(member, event, 'no');
  expect(await attendees(member, event)).toBeUndefined();
  await Promise.all([1, 2].map(() => answer(member, event, 'going')));
  expect(await attendees(member, event)).toEqual(['owner going', 'member going']);
});

it('hides a blocked person from the attendees, and their own event altogether', async () => {
  const { owner, member, place, event } = await scene();
  const own = await addEvent(owner, place.id);
  await Promise.all([event, own].map((each) => answer(member, each, 'going')));
  await owner.put(`/friends/${member.id}/block`);
  expect(await attendees(member, event)).toEqual(['member going']);
  expect(await attendees(owner, event)).toEqual(['owner going']);
  expect(await statusesOf([member.get(own), answer(member, own, 'maybe')])).toEqual([404, 404]);
  expect(await itemsAt(member, '/events')).toMatchObject([{ id: idOf(event) }]);
});

it('lets nobody else edit, cancel or take over an event, or host in a group’s name', async () => {
  const { owner, member, stranger, group, place, event } = await scene();
  const edit = { title: 'Mine', startsAt: Date.now() + HOUR_MS, placeId: place.id };
  const tries = [member, stranger].flatMap((user) => [
    user.put(event, edit),
    user.post(`${event}/cancel`),
    plan(user, place.id, { id: idOf(event) }),
    plan(user, place.id, { groupId: idOf(group) }),
  ]);
  expect(await statusesOf(tries)).toEqual([403, ...Array(7).fill(404)]);
  expect((await plan(owner, place.id, { id: idOf(event) })).status).toBe(201);
  expect(await itemsAt(member, '/events')).toMatchObject([
    { title: 'Sunrise dip', cancelled: false },
  ]);
});

it('needs a public place and a time to come', async () => {
  const { owner, place, event } = await scene();
  const home = await addPlace(owner, { name: 'Home', isPublic: false });
  const edit = { title: 'At home', startsAt: Date.now() + HOUR_MS, placeId: home.id };
  const replies = [
    await plan(owner, home.id),
    await owner.put(event, edit),
    await plan(owner, place.id, { startsAt: Date.now() - 1 }),
    await owner.put(event, { ...edit, placeId: place.id, startsAt: 0 }),
  ];
  expect(replies.map(({ body: { error } }) => error.messageKey ?? error.code)).toEqual([
    ...Array(2).fill('place_not_public'),
    ...Array(2).fill('events.errors.past'),
  ]);
});

it('shows water only from shared swims at a place that is public, with no author', async () => {
  const { owner, member, place, event } = await scene();
  const swim = (time, fields) =>
    sessionAt(`2026-12-01T${time}`, { activity: 'nature_swim', placeId: place.id, ...fields });
  await owner.save(
    'session',
    swim('07:42', { waterTemp: 400, note: 'A secret' }),
    swim('09:00', { waterTemp: 500, visibility: 'private' }),
    swim('10:00', { waterTemp: 600, source: 'import' }),
    swim('11:00', { waterTemp: 700, activity: 'ice_bath' }),
  );
  expect((await member.get(event)).body.water).toEqual({
    placeId: place.id,
    temp: 400,
    observedAt: new Date('2026-12-01T07:00').getTime(),
    source: 'community',
  });
  await owner.save('place', { ...place, name: 'Home', isPublic: false } as any);
  expect((await member.get(event)).body).toMatchObject({ water: null, place: { name: 'Sørenga' } });
});

it('takes no new answer once it is cancelled or over, and lists it until it is over', async () => {
  const { owner, member, place, event } = await scene();
  await owner.post(`${event}/cancel`);
  expect((await answer(member, event, 'going')).body.error.code).toBe('event_cancelled');
  expect(await itemsAt(member, '/events')).toMatchObject([{ cancelled: true }]);

  const other = await addEvent(owner, place.id);
  await server.sql('update events set starts_at = $1', [Date.now() - 2 * HOUR_MS]);
  expect((await answer(member, other, 'going')).body.error.code).toBe('event_over');
  expect(await itemsAt(owner, '/events')).toEqual([]);
});

it('gives subscribers the events within 25 km and 14 days', async () => {
  const { owner, member, place } = await scene();
  const north = async (km) => (await addPlace(owner, { lat: OSLO.lat + km / 111.195 })).id;
  await addEvent(owner, await north(24), { title: 'Near' });
  await addEvent(owner, await north(26), { title: 'Far' });
  await addEvent(owner, place.id, { title: 'Later', startsAt: Date.now() + 15 * 24 * HOUR_MS });
  await owner.post(`${await addEvent(owner, place.id, { title: 'Off' })}/cancel`);

  const nearby = `/events/nearby?lat=${OSLO.lat}&lon=${OSLO.lon}`;
  expect((await member.get(nearby)).status).toBe(402);
  const subscriber = await server.signUp('subscriber', { pro: true });
  expect((await itemsAt(subscriber, nearby)).map(({ title }) => title)).toEqual([
    'Sunrise dip',
    'Near',
  ]);
  expect((await subscriber.get('/events/nearby')).status).toBe(400);
});
