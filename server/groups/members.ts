import { and, eq, inArray, not } from 'drizzle-orm';

import type { Person } from '@/core/api/account';
import type { Page } from '@/core/api/page';
import { outranks, type Member, type Role } from '@/core/groups/group';
import type { Db } from '@/server/db/database';
import { eventAnswers, events } from '@/server/db/schema/events';
import { groupMembers, groupRemovals } from '@/server/db/schema/groups';
import { personColumns, users } from '@/server/db/schema/users';
import { blockedBetween } from '@/server/friends/blocks';
import type { ApiContext } from '@/server/http/env';
import { found, refusal } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';

import {
  requireMember,
  requireNotRemoved,
  requireOrganiser,
  roleOf,
  seatIn,
  withGroupLocked,
  type Seat,
} from './access';

export async function listMembers(c: ApiContext, seat: Seat): Promise<Page<Member>> {
  const { groupId, userId, role, joinedAt } = groupMembers;
  await requireMember(c.var.db, seat);
  const paging = keyset(c, [joinedAt, userId], { oldestFirst: true });
  const rows = await c.var.db
    .select({ ...personColumns, role, joinedAt })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(groupId, seat.groupId), not(blockedBetween(seat.userId, userId)), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.joinedAt, row.id]);
}

export async function listRemoved(c: ApiContext, seat: Seat): Promise<Page<Person>> {
  const { groupId, userId, removedAt } = groupRemovals;
  await requireOrganiser(c.var.db, seat);
  const paging = keyset(c, [removedAt, userId]);
  const rows = await c.var.db
    .select({ ...personColumns, removedAt })
    .from(groupRemovals)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(groupId, seat.groupId), not(blockedBetween(seat.userId, userId)), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.removedAt, row.id]);
}

export function joinGroup(db: Db, seat: Seat): Promise<void> {
  return withGroupLocked(db, seat, async (tx) => {
    await requireNotRemoved(tx, seat);
    await tx
      .insert(groupMembers)
      .values({ ...seat, role: 'member', joinedAt: Date.now() })
      .onConflictDoNothing();
  });
}

/** Only the owner gives roles. One who hands the group over stays as an admin. */
export function giveRole(db: Db, seat: Seat, memberId: string, role: Role): Promise<void> {
  const member = { ...seat, userId: memberId };
  return withGroupLocked(db, seat, async (tx) => {
    const isOwner = (await requireMember(tx, seat)) === 'owner';
    if (!isOwner || memberId === seat.userId) throw refusal('forbidden');
    if (!(await roleOf(tx, member))) throw refusal('not_found');
    if (role === 'owner') {
      await tx.update(groupMembers).set({ role: 'admin' }).where(seatIn(groupMembers, seat));
    }
    await tx.update(groupMembers).set({ role }).where(seatIn(groupMembers, member));
  });
}

/** They lose their answers to the group's events, and stay out until they are let back. */
export function removeMember(db: Db, seat: Seat, memberId: string): Promise<void> {
  const member = { ...seat, userId: memberId };
  return withGroupLocked(db, seat, async (tx) => {
    const role = await requireMember(tx, seat);
    const memberRole = found((await roleOf(tx, member)) ?? undefined);
    if (!outranks(role, memberRole)) throw refusal('forbidden');
    await tx.delete(groupMembers).where(seatIn(groupMembers, member));
    await tx.insert(groupRemovals).values({ ...member, removedAt: Date.now() });
    const hosted = tx
      .select({ id: events.id })
      .from(events)
      .where(eq(events.groupId, seat.groupId));
    await tx
      .delete(eventAnswers)
      .where(and(eq(eventAnswers.userId, memberId), inArray(eventAnswers.eventId, hosted)));
  });
}

export function letBack(db: Db, seat: Seat, personId: string): Promise<void> {
  return withGroupLocked(db, seat, async (tx) => {
    await requireOrganiser(tx, seat);
    await tx.delete(groupRemovals).where(seatIn(groupRemovals, { ...seat, userId: personId }));
  });
}
