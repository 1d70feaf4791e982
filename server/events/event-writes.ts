import { eq } from 'drizzle-orm';

import { isOver, type Answer, type EventSummary } from '@/core/events/event';
import type { EventRequest, NewEvent } from '@/core/events/event-schema';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { eventAnswers, events } from '@/server/db/schema/events';
import { requireNotRemoved, requireOrganiser } from '@/server/groups/access';
import { ApiError, refusal } from '@/server/http/errors';
import { meetingPlace } from '@/server/places/meeting-place';

import { readEvent } from './event-reads';
import { requireFuture } from './future';

function requireOpen(event: EventSummary): void {
  if (event.cancelled) throw new ApiError(409, 'event_cancelled');
  if (isOver(event, Date.now())) throw new ApiError(409, 'event_over');
}

async function editableEvent(db: Db, userId: string, id: string): Promise<EventSummary> {
  const event = await readEvent(db, userId, id);
  if (!event.canEdit) throw refusal('not_found');
  return event;
}

/** Whoever plans an event is going. An id that is already taken changes nothing. */
export function createEvent(db: Db, userId: string, request: NewEvent): Promise<void> {
  const { groupId, placeId, ...fields } = request;
  requireFuture(fields.startsAt, 'startsAt');
  return withUsersLocked(db, [userId], async (tx) => {
    if (groupId) await requireOrganiser(tx, { groupId, userId });
    const place = await meetingPlace(tx, placeId);
    const [created] = await tx
      .insert(events)
      .values({ ...fields, place, ...(groupId ? { groupId } : { plannerId: userId }) })
      .onConflictDoNothing()
      .returning();
    if (created) await answerEvent(tx, userId, created.id, 'going');
    else await editableEvent(tx, userId, fields.id);
  });
}

export async function editEvent(
  db: Db,
  userId: string,
  id: string,
  { placeId, ...fields }: EventRequest,
): Promise<void> {
  const event = await editableEvent(db, userId, id);
  requireOpen(event);
  if (fields.startsAt !== event.startsAt) requireFuture(fields.startsAt, 'startsAt');
  const place = await meetingPlace(db, placeId, event.place);
  await db
    .update(events)
    .set({ ...fields, place })
    .where(eq(events.id, id));
}

/** The event stays listed, so that those who meant to come find out. */
export async function cancelEvent(db: Db, userId: string, id: string): Promise<void> {
  await editableEvent(db, userId, id);
  await db.update(events).set({ cancelled: true }).where(eq(events.id, id));
}

/** Each person has one answer, so a repeat changes nothing. */
export async function answerEvent(
  db: Db,
  userId: string,
  eventId: string,
  status: Answer,
): Promise<void> {
  const event = await readEvent(db, userId, eventId);
  if (event.answer === status) return;
  requireOpen(event);
  if (event.host) await requireNotRemoved(db, { groupId: event.host.id, userId });
  await db
    .insert(eventAnswers)
    .values({ eventId, userId, status, answeredAt: Date.now() })
    .onConflictDoUpdate({ target: [eventAnswers.eventId, eventAnswers.userId], set: { status } });
}
