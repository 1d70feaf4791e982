import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/core/calendar';

export const OSLO = { lat: 59.9, lon: 10.75 };

export async function addPlace(user, fields = {}) {
  const place = { id: randomUUID(), name: 'Sørenga', ...OSLO, isPublic: true, ...fields };
  await user.save('place', place);
  return place;
}

/** Gives the group's path. The members join in the order given. */
export async function addGroup(owner, members: any[] = [], fields = {}) {
  const reply = await owner.post('/groups', { id: randomUUID(), name: 'Fjord dippers', ...fields });
  expect(reply.status).toBe(201);
  const path = `/groups/${reply.body.id}`;
  for (const member of members) await member.post(`${path}/join`);
  return path;
}

export const idOf = (path: string) => path.split('/')[2];

export const plan = (user, placeId, fields = {}) =>
  user.post('/events', {
    id: randomUUID(),
    title: 'Sunrise dip',
    startsAt: Date.now() + 24 * HOUR_MS,
    placeId,
    ...fields,
  });

/** Gives the event's path. */
export async function addEvent(user, placeId, fields = {}) {
  const reply = await plan(user, placeId, fields);
  expect(reply.status).toBe(201);
  return `/events/${reply.body.id}`;
}

export const say = (user, group: string, text: string, id: string = randomUUID()) =>
  user.post(`${group}/messages`, { id, text });

export const repeatDip = (user, group: string, placeId, fields = {}) =>
  user.post(`${group}/dips`, {
    id: randomUUID(),
    firstAt: '2099-01-04T08:00',
    repeat: 'weekly',
    timeZone: 'Europe/Oslo',
    placeId,
    ...fields,
  });

/** Follows a list to its end, and gives each page's items. */
export async function pagesOf(user, path: string) {
  const pages: any[][] = [];
  for (let cursor = ''; ;) {
    const { body } = await user.get(path + cursor);
    pages.push(body.items);
    if (!body.next) return pages;
    cursor = `${path.includes('?') ? '&' : '?'}cursor=${body.next}`;
  }
}
