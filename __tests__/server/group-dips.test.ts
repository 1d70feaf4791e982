import { statusesOf } from '../friends/people';
import { addGroup, addPlace, repeatDip } from '../groups/club';
import { testServer } from '../helpers/server';

const server = testServer();

afterEach(() => jest.useRealTimers());

const setClock = (now: string) =>
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });

async function club() {
  setClock('2027-03-01T12:00Z');
  const owner = await server.signUp();
  const [group, place] = [await addGroup(owner), await addPlace(owner)];
  const add = (fields = {}) => repeatDip(owner, group, place.id, fields);
  return { owner, group, place, add };
}

it.each([
  [
    'Europe/Oslo',
    'weekly',
    '03-07T08:00',
    '03-15T00:00',
    ['03-21T07:00', '03-28T06:00', '04-04T06:00'],
  ],
  [
    'Europe/Oslo',
    'fortnightly',
    '03-07T08:00',
    '03-07T07:00',
    ['03-21T07:00', '04-04T06:00', '04-18T06:00'],
  ],
  [
    'Europe/Oslo',
    'daily',
    '03-02T02:30',
    '03-27T00:00',
    ['03-27T01:30', '03-28T01:30', '03-29T00:30'],
  ],
  [
    'Europe/Oslo',
    'weekly',
    '10-24T08:00',
    '03-15T00:00',
    ['10-24T06:00', '10-31T07:00', '11-07T07:00'],
  ],
  [
    'Pacific/Honolulu',
    'weekly',
    '03-07T23:30',
    '03-08T09:00',
    ['03-08T09:30', '03-15T09:30', '03-22T09:30'],
  ],
  [
    'Pacific/Auckland',
    'weekly',
    '03-28T06:00',
    '03-15T00:00',
    ['03-27T17:00', '04-03T18:00', '04-10T18:00'],
  ],
])('keeps the clock time in %s, %s from %s', async (timeZone, repeat, first, now, starts) => {
  const { owner, group, add } = await club();
  await add({ timeZone, repeat, firstAt: `2027-${first}` });
  setClock(`2027-${now}Z`);
  const [dip] = (await owner.get(`${group}/dips`)).body;
  expect(dip.repeat).toBe(repeat);
  expect(dip.next.map((start) => new Date(start).toISOString().slice(5, 16))).toEqual(starts);
});

it.each([
  ['timeZone', { timeZone: 'Oslo' }],
  ['firstAt', { firstAt: '2027-02-30T08:00' }],
  ['firstAt', { firstAt: '2027-02-28T08:00' }],
  ['firstAt', { firstAt: '2027-04-04T08:00Z' }],
  ['repeat', { repeat: 'FREQ=SECONDLY' }],
])('refuses a bad %s', async (field, fields) => {
  const { add } = await club();
  expect((await add(fields)).body.error).toMatchObject({ code: 'invalid_request', field });
});

it('holds a group to ten, which only its organisers change', async () => {
  const { owner, group, place, add } = await club();
  const statuses = await statusesOf(Array.from({ length: 11 }, () => add()));
  expect(statuses).toEqual([...Array(10).fill(204), 409]);

  const other = await server.signUp();
  const elsewhere = await addGroup(other);
  await other.post(`${group}/join`);
  const [{ id }] = (await other.get(`${group}/dips`)).body;
  const tries = [
    other.delete(`${group}/dips/${id}`),
    other.delete(`${elsewhere}/dips/${id}`),
    repeatDip(other, elsewhere, place.id, { id }),
  ];
  expect(await statusesOf(tries)).toEqual([403, 404, 404]);
  await owner.delete(`${group}/dips/${id}`);
  expect((await other.get(`${group}/dips`)).body).toHaveLength(9);
});
