import { and, between, eq, gt, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Page } from '@/core/api/page';
import { HOUR_MS } from '@/core/calendar';
import {
  EVENT_LASTS_MS,
  NEARBY_EVENTS,
  type Answer,
  type EventDetails,
  type EventSummary,
} from '@/core/events/event';
import { isOrganiser } from '@/core/groups/group';
import type { Coordinates } from '@/core/places/place';
import type { Db } from '@/server/db/database';
import { eventAnswers, events } from '@/server/db/schema/events';
import { groupLogos, groupMembers, groups } from '@/server/db/schema/groups';
import { blockedBetween } from '@/server/friends/blocks';
import { logoUrl } from '@/server/groups/logos';
import type { ApiContext } from '@/server/http/env';
import { found, refusal } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';
import { withinKm } from '@/server/places/nearness';

const own = alias(eventAnswers, 'own');

/** Anyone with an account sees an event, unless a block stands between them and its planner. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder
function eventsFor(db: Db, userId: string, which: SQL | undefined) {
  const answered = (status: Answer): SQL<number> =>
    db.$count(
      eventAnswers,
      and(eq(eventAnswers.eventId, events.id), eq(eventAnswers.status, status)),
    );
  const { id, title, startsAt, cancelled, place, plannerId } = events;
  return db
    .select({
      ...{ id, title, startsAt, cancelled, place, plannerId },
      host: { id: groups.id, name: groups.name },
      logoUrl,
      going: answered('going'),
      maybe: answered('maybe'),
      answer: own.status,
      role: groupMembers.role,
    })
    .from(events)
    .leftJoin(groups, eq(groups.id, events.groupId))
    .leftJoin(groupLogos, eq(groupLogos.groupId, groups.id))
    .leftJoin(
      groupMembers,
      and(eq(groupMembers.groupId, groups.id), eq(groupMembers.userId, userId)),
    )
    .leftJoin(own, and(eq(own.eventId, id), eq(own.userId, userId)))
    .where(and(which, not(blockedBetween(userId, plannerId))));
}

type EventRow = Awaited<ReturnType<typeof eventsFor>>[number];

function summaryOf({ plannerId, role, host, logoUrl, ...event }: EventRow): EventSummary {
  return { ...event, host: host && { ...host, logoUrl } };
}

/** A group's event is its organisers' to edit, and its members see who is coming. */
export async function readEvent(
  db: Db,
  userId: string,
  id: string,
): Promise<Omit<EventDetails, 'water'>> {
  const [row] = await eventsFor(db, userId, eq(events.id, id));
  const event = found(row);
  const isPlanner = event.plannerId === userId;
  const isComing = event.answer === 'going' || event.answer === 'maybe';
  return {
    ...summaryOf(event),
    canEdit: isPlanner || isOrganiser(event.role),
    canSeeAttendees: event.host ? event.role !== null : isPlanner || isComing,
  };
}

/** Events that are not over, the soonest first. */
async function listEvents(c: ApiContext, which: SQL | undefined): Promise<Page<EventSummary>> {
  const paging = keyset(c, [events.startsAt, events.id], { oldestFirst: true });
  const isToCome = gt(events.startsAt, Date.now() - EVENT_LASTS_MS);
  const rows = await eventsFor(c.var.db, c.var.user.id, and(which, isToCome, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(summaryOf), ({ startsAt, id }) => [startsAt, id]);
}

/** Those that the user planned or may come to, and those of the user's groups. */
export function listOwnEvents(c: ApiContext): Promise<Page<EventSummary>> {
  const isPlanner = eq(events.plannerId, c.var.user.id);
  return listEvents(c, or(isPlanner, ne(own.status, 'no'), isNotNull(groupMembers.role)));
}

export function listGroupEvents(c: ApiContext, groupId: string): Promise<Page<EventSummary>> {
  return listEvents(c, eq(events.groupId, groupId));
}

export function listNearbyEvents(c: ApiContext, from: Coordinates): Promise<Page<EventSummary>> {
  if (!c.var.user.isPro) throw refusal('subscription_required');
  const { km, days } = NEARBY_EVENTS;
  const position = {
    lat: sql`(${events.place} ->> 'lat')::float8`,
    lon: sql`(${events.place} ->> 'lon')::float8`,
  };
  const isSoon = between(events.startsAt, Date.now(), Date.now() + days * 24 * HOUR_MS);
  return listEvents(c, and(not(events.cancelled), isSoon, withinKm(km, from, position)));
}
