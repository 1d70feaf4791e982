import { and, eq } from 'drizzle-orm';

import { MAX_RECURRING_DIPS, type RecurringDip } from '@/core/groups/dip';
import type { NewDip } from '@/core/groups/group-schema';
import type { Db } from '@/server/db/database';
import { recurringDips } from '@/server/db/schema/groups';
import { requireFuture } from '@/server/events/future';
import { ApiError, refusal } from '@/server/http/errors';
import { meetingPlace } from '@/server/places/meeting-place';

import { requireOrganiser, withGroupLocked, type Seat } from './access';
import { firstStart, nextStarts, recurrenceOf, repeatOf } from './recurrence';

/** The soonest first. */
export async function listDips(db: Db, groupId: string): Promise<RecurringDip[]> {
  const rows = await db.select().from(recurringDips).where(eq(recurringDips.groupId, groupId));
  return rows
    .map((row) => {
      const { id, time, timeZone, place } = row;
      return {
        id,
        repeat: repeatOf(row),
        time,
        timeZone,
        place,
        next: nextStarts(row, Date.now()),
      };
    })
    .sort((a, b) => (a.next[0] ?? 0) - (b.next[0] ?? 0));
}

/** An id that is already taken changes nothing, so a retry is harmless. */
export function addDip(db: Db, seat: Seat, request: NewDip): Promise<void> {
  const { id, firstAt, repeat, timeZone, placeId } = request;
  const recurrence = recurrenceOf(firstAt, repeat, timeZone);
  const first = firstStart(recurrence);
  if (Number.isNaN(first)) throw refusal('invalid_request', { field: 'timeZone' });
  requireFuture(first, 'firstAt');
  return withGroupLocked(db, seat, async (tx, group) => {
    await requireOrganiser(tx, seat);
    const place = await meetingPlace(tx, placeId);
    await tx
      .insert(recurringDips)
      .values({ id, groupId: group.id, place, ...recurrence })
      .onConflictDoNothing();
    const ids = await tx
      .select({ id: recurringDips.id })
      .from(recurringDips)
      .where(eq(recurringDips.groupId, group.id));
    if (!ids.some((row) => row.id === id.toLowerCase())) throw refusal('not_found');
    if (ids.length > MAX_RECURRING_DIPS) throw new ApiError(409, 'too_many_dips');
  });
}

export function removeDip(db: Db, seat: Seat, dipId: string): Promise<void> {
  return withGroupLocked(db, seat, async (tx, group) => {
    await requireOrganiser(tx, seat);
    const removed = await tx
      .delete(recurringDips)
      .where(and(eq(recurringDips.id, dipId), eq(recurringDips.groupId, group.id)))
      .returning();
    if (removed.length === 0) throw refusal('not_found');
  });
}
