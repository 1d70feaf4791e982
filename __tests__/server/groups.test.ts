import { randomUUID } from 'node:crypto';

import { addDays, todayAt } from '@/core/calendar';

import { befriend, itemsAt, signUpAll, statusesOf } from '../friends/people';
import { addEvent, addGroup, addPlace, idOf, repeatDip, say } from '../groups/club';
import { PASSWORD, testServer } from '../helpers/server';

const server = testServer();

const rolesIn = async (user, group) =>
  (await itemsAt(user, `${group}/members`)).map(({ handle, role }) => `${handle} ${role}`);
const textsIn = async (user, group) =>
  (await itemsAt(user, `${group}/messages`)).map(({ text }) => text);
const deleteAccount = async (user) =>
  expect((await user.delete('/me', { password: PASSWORD })).status).toBe(204);

async function club() {
  const [owner, member, admin, stranger] = await signUpAll(
    server,
    'owner',
    'member',
    'admin',
    'stranger',
  );
  const group = await addGroup(owner, [member, admin]);
  await owner.put(`${group}/members/${admin.id}`, { role: 'admin' });
  return { owner, member, admin, stranger, group };
}

describe('finding and editing', () => {
  it('finds groups by name or place, takes % as itself, and names nobody', async () => {
    const [owner, stranger] = await signUpAll(server, 'owner', 'stranger');
    await addGroup(owner, [], { placeId: (await addPlace(owner)).id });
    await addGroup(owner, [], { name: '100% <b>ice</b>' });
    const names = async (user, query) =>
      (await itemsAt(user, `/groups?${query}`)).map(({ name }) => name);
    expect(await names(stranger, 'q=FJORD')).toEqual(['Fjord dippers']);
    expect(await names(stranger, 'q=renga')).toEqual(['Fjord dippers']);
    expect(await names(stranger, 'q=%25')).toEqual(['100% <b>ice</b>']);
    expect(await names(stranger, 'mine=joined')).toEqual([]);
    expect(await names(owner, 'mine=organised')).toHaveLength(2);
    expect(await names(owner, 'mine=none')).toEqual([]);
    expect(await names(stranger, 'mine=none')).toHaveLength(2);
    expect((await stranger.get('/groups')).bytes.toString()).not.toMatch(
      RegExp(`owner|${owner.id}`),
    );
  });

  it('makes one group of a repeated request, and lets nobody take over its id', async () => {
    const { owner, stranger, member, group } = await club();
    const again = { id: idOf(group), name: 'Mine' };
    expect((await owner.post('/groups', again)).body).toMatchObject({ memberCount: 3 });
    expect(await statusesOf([stranger.post('/groups', again), stranger.put(group, again)])).toEqual(
      [404, 404],
    );
    expect((await member.put(group, again)).status).toBe(403);
    expect((await stranger.get(group)).body).toMatchObject({ name: 'Fjord dippers', role: null });
  });

  it('takes only a public place, for the group and for a dip', async () => {
    const { owner, member, group } = await club();
    const homes = [
      await addPlace(owner, { isPublic: false }),
      await addPlace(member, { isPublic: false }),
    ];
    const tries = homes.flatMap(({ id }) => [
      owner.put(group, { name: 'Home', placeId: id }),
      owner.post('/groups', { id: randomUUID(), name: 'Home', placeId: id }),
      repeatDip(owner, group, id),
    ]);
    const codes = (await Promise.all(tries)).map(({ body }) => body.error.code);
    expect(codes).toEqual(Array(6).fill('place_not_public'));
  });
});

describe('members', () => {
  it('shows a stranger no member and no message, and lets them change nothing', async () => {
    const { owner, member, stranger, group } = await club();
    const messageId = randomUUID();
    await say(member, group, 'Hello', messageId);
    const elsewhere = await addGroup(stranger);
    const tries = [
      ...['members', 'removed', 'messages'].map((list) => stranger.get(`${group}/${list}`)),
      say(stranger, group, 'Hello'),
      say(stranger, elsewhere, 'Hello', messageId),
      stranger.delete(`${group}/messages/${messageId}`),
      stranger.delete(`${elsewhere}/messages/${messageId}`),
      stranger.delete(`${group}/members/${member.id}`),
      stranger.put(`${group}/members/${stranger.id}`, { role: 'owner' }),
      stranger.put(`${elsewhere}/members/${member.id}`, { role: 'owner' }),
      repeatDip(stranger, group, (await addPlace(stranger)).id),
    ];
    expect(await statusesOf(tries)).toEqual(Array(11).fill(404));
    expect(await textsIn(owner, group)).toEqual(['Hello']);
  });

  it('lets only the owner give roles, and nobody remove an equal or better', async () => {
    const { owner, member, admin, group } = await club();
    const tries = [
      admin.put(`${group}/members/${member.id}`, { role: 'admin' }),
      owner.put(`${group}/members/${owner.id}`, { role: 'member' }),
      admin.delete(`${group}/members/${owner.id}`),
      member.delete(`${group}/members/${admin.id}`),
      member.get(`${group}/removed`),
    ];
    expect(await statusesOf(tries)).toEqual(Array(5).fill(403));
    await owner.put(`${group}/members/${member.id}`, { role: 'owner' });
    expect(await rolesIn(owner, group)).toEqual(['owner admin', 'member owner', 'admin admin']);
  });

  it('keeps a removed member out of the chat and the events until they are let back', async () => {
    const { owner, member, admin, group } = await club();
    const event = await addEvent(owner, (await addPlace(owner)).id, { groupId: idOf(group) });
    await member.post(`${event}/rsvp`, { status: 'going' });
    await admin.delete(`${group}/members/${member.id}`);
    const tries = [
      member.post(`${group}/join`),
      member.post(`${event}/rsvp`, { status: 'going' }),
      member.get(`${group}/messages`),
      member.delete(`${group}/removed/${member.id}`),
    ];
    expect(await statusesOf(tries)).toEqual([403, 403, 404, 404]);
    expect((await owner.get(event)).body.going).toBe(1);
    expect(await itemsAt(admin, `${group}/removed`)).toMatchObject([{ handle: 'member' }]);
    await admin.delete(`${group}/removed/${member.id}`);
    expect((await member.post(`${group}/join`)).status).toBe(204);
  });

  it('hides two people who have a block between them, in both directions', async () => {
    const { owner, member, admin, group } = await club();
    await say(member, group, 'From member');
    await say(admin, group, 'From admin');
    await member.put(`/friends/${admin.id}/block`);
    expect(await textsIn(member, group)).toEqual(['From member']);
    expect(await textsIn(admin, group)).toEqual(['From admin']);
    expect(await rolesIn(admin, group)).toEqual(['owner owner', 'admin admin']);
    expect(await rolesIn(member, group)).toEqual(['owner owner', 'member member']);
    expect(await textsIn(owner, group)).toEqual(['From admin', 'From member']);
  });
});

describe('chat', () => {
  it('takes 1000 characters and refuses 1001 or none, with the cause', async () => {
    const { member, group } = await club();
    expect((await say(member, group, 'x'.repeat(1000))).status).toBe(204);
    const refused = [await say(member, group, 'x'.repeat(1001)), await say(member, group, ' \n')];
    expect(refused.map(({ body }) => body.error.messageKey)).toEqual([
      'groups.errors.messageLength',
      'groups.errors.message',
    ]);
  });

  it('stores a message once, as its sender, and a retry does not undo its removal', async () => {
    const { owner, member, admin, group } = await club();
    const message = { id: randomUUID(), text: "<script>'; --", userId: owner.id };
    await Promise.all([1, 2, 3].map(() => member.post(`${group}/messages`, message)));
    expect(await itemsAt(owner, `${group}/messages`)).toMatchObject([
      { text: message.text, person: { handle: 'member' } },
    ]);
    await admin.delete(`${group}/messages/${message.id}`);
    expect((await member.post(`${group}/messages`, message)).status).toBe(204);
    expect(await textsIn(owner, group)).toEqual([]);
  });

  it('lets a member remove their own message and no other', async () => {
    const { owner, member, group } = await club();
    const [own, other] = [randomUUID(), randomUUID()];
    await say(member, group, 'Own', own);
    await say(owner, group, 'Other', other);
    const tries = [own, other].map((id) => member.delete(`${group}/messages/${id}`));
    expect(await statusesOf(tries)).toEqual([204, 403]);
    expect(await textsIn(owner, group)).toEqual(['Other']);
  });
});

describe('when the owner goes', () => {
  const leave = (user, group) => user.post(`${group}/leave`);

  it.each([leave, deleteAccount])(
    'passes to an admin, then a member, then nobody (%#)',
    async (go) => {
      const { owner, member, admin, stranger, group } = await club();
      await stranger.post(`${group}/join`);
      await go(owner, group);
      expect(await rolesIn(member, group)).toEqual([
        'member member',
        'admin owner',
        'stranger member',
      ]);
      await go(admin, group);
      expect(await rolesIn(member, group)).toEqual(['member owner', 'stranger member']);
      await go(stranger, group);
      expect(await rolesIn(member, group)).toEqual(['member owner']);
      await go(member, group);
      expect(await server.sql('select * from groups')).toEqual([]);
    },
  );

  it('still has one owner when several go at once', async () => {
    const { owner, member, admin, stranger, group } = await club();
    await stranger.post(`${group}/join`);
    await Promise.all([deleteAccount(owner), deleteAccount(admin), leave(member, group)]);
    expect(await rolesIn(stranger, group)).toEqual(['stranger owner']);
  });

  it('keeps its place, dips and events, and loses what was the owner’s own', async () => {
    const { owner, admin, group } = await club();
    const { isPublic, ...place } = await addPlace(owner);
    await owner.put(group, { name: 'Fjord dippers', placeId: place.id });
    await repeatDip(owner, group, place.id);
    const hosted = await addEvent(owner, place.id, { groupId: idOf(group) });
    const own = await addEvent(owner, place.id);
    await say(owner, group, 'Goodbye');
    await deleteAccount(owner);

    const renamed = await admin.put(group, { name: 'Still here', placeId: place.id });
    expect(renamed.body).toMatchObject({ name: 'Still here', role: 'owner', place });
    expect((await admin.get(`${group}/dips`)).body).toMatchObject([{ place }]);
    const { startsAt } = (await admin.get(hosted)).body;
    const edited = await admin.put(hosted, { title: 'Still on', startsAt, placeId: place.id });
    expect(edited.body).toMatchObject({ title: 'Still on', place, going: 0 });
    expect((await admin.get(own)).status).toBe(404);
    await say(admin, group, 'Hello');
    expect(await textsIn(admin, group)).toEqual(['Hello']);
  });

  it('removes a challenge with its last member’s account, and not before', async () => {
    const [one, two] = await signUpAll(server, 'one', 'two');
    await befriend(one, two);
    const startsOn = todayAt(Date.now());
    const terms = { metric: 'sessions', goal: 3, startsOn, endsOn: addDays(startsOn, 7) };
    const id = randomUUID();
    await one.post('/challenges', { id, ...terms, timeZone: 'UTC', inviteeIds: [two.id] });
    await two.post(`/challenges/${id}/join`);
    await deleteAccount(one);
    expect((await two.get(`/challenges/${id}`)).status).toBe(200);
    await deleteAccount(two);
    expect(await server.sql('select * from challenges')).toEqual([]);
  });
});
