import { addEvent, addGroup, addPlace, idOf, OSLO, pagesOf } from '../groups/club';
import { testServer } from '../helpers/server';

const server = testServer();

/** Forty more of everything, all with one time, which only the id can put in order. */
async function crowd(groupId, eventId, ownerId) {
  const statements = [
    `insert into users (handle, display_name, password_hash, recovery_hash, created_at)
     select 'p' || n, 'p' || n, '', '', 1 from generate_series(1, 40) n`,
    `insert into groups select id, handle, null, 1 from users where created_at = 1`,
    `insert into group_members select id, '${ownerId}', 'owner', 1 from users where created_at = 1`,
    `insert into group_members select '${groupId}', id, 'member', 1 from users where created_at = 1`,
    `insert into group_removals select '${groupId}', id, 1 from users`,
    `insert into group_messages select id, '${groupId}', id, handle, 1 from users`,
    `insert into event_answers select '${eventId}', id, 'going', 1 from users where created_at = 1`,
    `insert into events select u.id, group_id, null, handle, starts_at, place, false
     from users u, events where u.created_at = 1`,
  ];
  for (const statement of statements) await server.sql(statement);
}

it('pages every list, with as many queries for thirty rows as for one', async () => {
  const owner = await server.signUp('owner', { pro: true });
  const group = await addGroup(owner);
  const event = await addEvent(owner, (await addPlace(owner)).id, { groupId: idOf(group) });
  const lists = [
    '/groups',
    '/groups?mine=joined',
    ...['members', 'removed', 'messages', 'events'].map((list) => `${group}/${list}`),
    '/events',
    `/events/nearby?lat=${OSLO.lat}&lon=${OSLO.lon}`,
    `${event}/attendees`,
  ];
  async function queriesPerList() {
    const counts: number[] = [];
    for (const path of lists) counts.push(await server.countQueries(() => owner.get(path)));
    return counts;
  }

  const whenShort = await queriesPerList();
  expect(Math.min(...whenShort)).toBe(2);
  await crowd(idOf(group), idOf(event), owner.id);
  expect(await queriesPerList()).toEqual(whenShort);
  for (const path of lists) {
    const pages = await pagesOf(owner, path);
    const ids = new Set(pages.flat().map(({ id }) => id));
    expect([path, ...pages.map(({ length }) => length), ids.size]).toEqual([path, 30, 11, 41]);
  }
});
