import { itemsAt } from '../friends/people';
import { PASSWORD, testServer } from '../helpers/server';
import { fixture, NOW, RELEASES } from './releases';

const server = testServer();
afterEach(() => jest.useRealTimers());

test.each(RELEASES)("a server's database from %s keeps everything", async (release) => {
  await server.restore(String(fixture(release, 'server.sql')));
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  const { body } = await server.post('/auth/signin', { handle: 'owner', password: PASSWORD });
  expect(body.user).toMatchObject({ handle: 'owner', isPro: true });
  const owner: any = server.as(body.token);
  const friend = { handle: 'friend' };

  const request = { cursor: null, sentAt: Date.now(), changes: [] };
  const { records } = (await owner.post('/sessions/sync', request)).body;
  expect(records.map(({ kind, data }) => (data ? kind : 'deleted')).sort()).toEqual(
    'deleted place plan session session session session session settings'.split(' '),
  );
  expect(records.find(({ data }) => data?.activity === 'nature_swim').data).toMatchObject({
    startedAt: Date.parse('2027-01-04T07:00Z'),
    waterTemp: 215,
    note: '=Ice, "thin"\nå 🥶',
  });

  expect(await itemsAt(owner, '/friends/feed')).toMatchObject([
    { person: friend, durationSec: 60 },
  ]);
  expect(await itemsAt(owner, '/snowflakes?box=received')).toMatchObject([
    { person: friend, session: { activity: 'nature_swim' } },
  ]);
  expect((await owner.get('/people/stranger')).body.relation).toBe('blocked');
  const [challenge] = await itemsAt(owner, '/challenges');
  expect((await owner.get(`/challenges/${challenge.id}/leaderboard`)).body.standings).toMatchObject(
    [
      { person: { handle: 'owner' }, total: 4 },
      { person: friend, total: 1 },
    ],
  );
  expect((await owner.get('/places')).body.places).toMatchObject([
    { name: 'Sørenga', latestWater: { temp: 215 } },
  ]);

  const [group] = await itemsAt(owner, '/groups');
  expect(group).toMatchObject({ name: 'Fjord dippers', role: 'owner', memberCount: 2 });
  const logo = await server.get(group.logoUrl.replace('/api', ''));
  expect(logo.bytes.toString('latin1', 8, 12)).toBe('WEBP');
  expect(await itemsAt(owner, `/groups/${group.id}/messages`)).toMatchObject([
    { person: friend, text: "It's 2 °C 🥶" },
  ]);
  const [dip] = (await owner.get(`/groups/${group.id}/dips`)).body;
  expect([dip.repeat, dip.next[0]]).toEqual(['weekly', Date.parse('2027-01-10T07:00Z')]);
  expect(await itemsAt(owner, `/groups/${group.id}/removed`)).toMatchObject([
    { handle: 'visitor' },
  ]);
  expect(await itemsAt(owner, `/groups/${group.id}/events`)).toMatchObject([
    { title: 'Sunrise dip', place: { name: 'Sørenga' }, maybe: 1 },
  ]);
});
