import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { termsOf } from '@/core/challenges/challenge';

import { befriend, itemsAt, signUpAll } from '../friends/people';
import { addEvent, addGroup, idOf, repeatDip, say } from '../groups/club';
import type { TestServer } from '../helpers/server';
import { sessionAt } from '../helpers/sessions';

/** What the phone's owner does with other people, through the routes. */
export async function meetOthers(server: TestServer, token: string, placeId: string) {
  const owner: any = { ...server.as(token), id: (await server.as(token).get('/me')).body.id };
  const [friend, visitor, stranger] = await signUpAll(server, 'friend', 'visitor', 'stranger');
  await befriend(owner, friend);
  await friend.save('session', sessionAt('2027-01-05T07:00', { durationSec: 60 }));
  await friend.post('/snowflakes', { sessionId: (await itemsAt(friend, '/friends/feed'))[0].id });

  const challenge = { id: randomUUID(), ...termsOf('cold', '2026-12-28'), timeZone: 'Europe/Oslo' };
  await owner.post('/challenges', { ...challenge, inviteeIds: [friend.id] });
  await friend.post(`/challenges/${challenge.id}/join`);

  const create = { width: 8, height: 8, channels: 3, background: '#0369A1' } as const;
  const logo = (await sharp({ create }).png().toBuffer()).toString('base64');
  const group = await addGroup(owner, [friend, visitor], { placeId, logo });
  await repeatDip(owner, group, placeId, { firstAt: '2027-01-10T08:00' });
  await say(friend, group, "It's 2 °C 🥶");
  const event = await addEvent(owner, placeId, { groupId: idOf(group) });
  await friend.post(`${event}/rsvp`, { status: 'maybe' });
  await owner.delete(`${group}/members/${visitor.id}`);
  await owner.put(`/friends/${stranger.id}/block`);
}
