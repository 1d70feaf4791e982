import { and, desc, eq, inArray, notExists, sql } from 'drizzle-orm';

import type { Db } from '@/server/db/database';
import { groupMembers, groups } from '@/server/db/schema/groups';

import { withGroupLocked, type Seat } from './access';

const { groupId, userId, role, joinedAt } = groupMembers;

/**
 * Takes someone out of groups that the transaction holds. One left with no owner passes to its
 * oldest admin, or else its oldest member, and one left empty is deleted.
 */
async function depart(tx: Db, leaverId: string, groupIds: string[]): Promise<void> {
  await tx.delete(groupMembers).where(and(eq(userId, leaverId), inArray(groupId, groupIds)));
  const firstInLine = tx
    .selectDistinctOn([groupId], { groupId, userId })
    .from(groupMembers)
    .where(inArray(groupId, groupIds))
    .orderBy(groupId, desc(eq(role, 'owner')), desc(eq(role, 'admin')), joinedAt, userId);
  await tx
    .update(groupMembers)
    .set({ role: 'owner' })
    .where(sql`(${groupId}, ${userId}) in ${firstInLine}`);
  const isEmpty = notExists(tx.select().from(groupMembers).where(eq(groupId, groups.id)));
  await tx.delete(groups).where(and(inArray(groups.id, groupIds), isEmpty));
}

export function leaveGroup(db: Db, seat: Seat): Promise<void> {
  return withGroupLocked(db, seat, (tx) => depart(tx, seat.userId, [seat.groupId]));
}

/** For an account that is being deleted, in the transaction that holds it. */
export async function leaveEveryGroup(tx: Db, leaverId: string): Promise<void> {
  const joined = tx.select({ groupId }).from(groupMembers).where(eq(userId, leaverId));
  const held = await tx
    .select({ id: groups.id })
    .from(groups)
    .where(inArray(groups.id, joined))
    .orderBy(groups.id)
    .for('no key update');
  const groupIds = held.map(({ id }) => id);
  await depart(tx, leaverId, groupIds);
}
