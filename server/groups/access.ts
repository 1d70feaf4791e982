import { and, eq, type SQL } from 'drizzle-orm';

import { isOrganiser, type Role } from '@/core/groups/group';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { groupMembers, groupRemovals, groups } from '@/server/db/schema/groups';
import type { ApiContext } from '@/server/http/env';
import { ApiError, found, refusal } from '@/server/http/errors';
import { readId } from '@/server/http/input';

/** One person and one group, whether or not they belong to it. */
export type Seat = { groupId: string; userId: string };

/** The caller, and the group in the path. */
export function seatOf(c: ApiContext): Seat {
  return { groupId: readId(c), userId: c.var.user.id };
}

export function seatIn(
  table: typeof groupMembers | typeof groupRemovals,
  { groupId, userId }: Seat,
): SQL | undefined {
  return and(eq(table.groupId, groupId), eq(table.userId, userId));
}

export async function roleOf(db: Db, seat: Seat): Promise<Role | null> {
  const [member] = await db.select().from(groupMembers).where(seatIn(groupMembers, seat));
  return member?.role ?? null;
}

export async function requireMember(db: Db, seat: Seat): Promise<Role> {
  const role = await roleOf(db, seat);
  if (!role) throw new ApiError(404, 'not_a_member');
  return role;
}

export async function requireOrganiser(db: Db, seat: Seat): Promise<void> {
  if (!isOrganiser(await requireMember(db, seat))) throw refusal('forbidden');
}

export async function requireNotRemoved(db: Db, seat: Seat): Promise<void> {
  if (await db.$count(groupRemovals, seatIn(groupRemovals, seat))) {
    throw new ApiError(403, 'removed_from_group');
  }
}

/** Holds the person and then the group, so that its members change one request at a time. */
export function withGroupLocked<Result>(
  db: Db,
  { groupId, userId }: Seat,
  work: (tx: Db, group: typeof groups.$inferSelect) => Promise<Result>,
): Promise<Result> {
  return withUsersLocked(db, [userId], async (tx) => {
    const [group] = await tx
      .select()
      .from(groups)
      .where(eq(groups.id, groupId))
      .for('no key update');
    return work(tx, found(group));
  });
}
