import { Hono } from 'hono';

import type { EventDetails } from '@/core/events/event';
import { answerSchema, eventSchema, newEventSchema } from '@/core/events/event-schema';
import type { ApiContext, Env } from '@/server/http/env';
import { readBody, readId, readQuery } from '@/server/http/input';
import { publicPlace } from '@/server/places/meeting-place';
import { positionQuery } from '@/server/places/nearness';
import { readingFor, readingsAt } from '@/server/places/water';

import { listAttendees } from './attendees';
import { listNearbyEvents, listOwnEvents, readEvent } from './event-reads';
import { answerEvent, cancelEvent, createEvent, editEvent } from './event-writes';

async function readDetails({ var: { db, user } }: ApiContext, id: string): Promise<EventDetails> {
  const event = await readEvent(db, user.id, id);
  const placeId = event.place.id;
  const isPublic = (await publicPlace(db, placeId)) !== undefined;
  const [reading] = await readingsAt(db, { id: placeId, isPublic }, user.id).limit(1);
  return { ...event, water: reading ? readingFor(user.id, placeId, reading) : null };
}

export const eventRoutes = new Hono<Env>().basePath('/events');

eventRoutes.get('/', async (c) => c.json(await listOwnEvents(c)));

eventRoutes.get('/nearby', async (c) =>
  c.json(await listNearbyEvents(c, readQuery(c, positionQuery))),
);

eventRoutes.post('/', async (c) => {
  const request = await readBody(c, newEventSchema);
  await createEvent(c.var.db, c.var.user.id, request);
  return c.json(await readDetails(c, request.id), 201);
});

eventRoutes.get('/:id', async (c) => c.json(await readDetails(c, readId(c))));

eventRoutes.put('/:id', async (c) => {
  await editEvent(c.var.db, c.var.user.id, readId(c), await readBody(c, eventSchema));
  return c.json(await readDetails(c, readId(c)));
});

eventRoutes.post('/:id/cancel', async (c) => {
  await cancelEvent(c.var.db, c.var.user.id, readId(c));
  return c.body(null, 204);
});

eventRoutes.post('/:id/rsvp', async (c) => {
  const { status } = await readBody(c, answerSchema);
  await answerEvent(c.var.db, c.var.user.id, readId(c), status);
  return c.body(null, 204);
});

eventRoutes.get('/:id/attendees', async (c) => c.json(await listAttendees(c, readId(c))));
