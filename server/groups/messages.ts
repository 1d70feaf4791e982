import { and, eq, isNotNull, not, sql } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import { isOrganiser, type Message } from '@/core/groups/group';
import type { Db } from '@/server/db/database';
import { groupMessages } from '@/server/db/schema/groups';
import { personColumns, users } from '@/server/db/schema/users';
import { blockedBetween } from '@/server/friends/blocks';
import type { ApiContext } from '@/server/http/env';
import { found, refusal } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';

import { requireMember, withGroupLocked, type Seat } from './access';

const { id, groupId, userId, text, sentAt } = groupMessages;

/** Newest first. */
export async function listMessages(c: ApiContext, seat: Seat): Promise<Page<Message>> {
  await requireMember(c.var.db, seat);
  const paging = keyset(c, [sentAt, id]);
  const isShown = and(isNotNull(text), not(blockedBetween(seat.userId, userId)));
  const rows = await c.var.db
    .select({ id, person: personColumns, text: sql<string>`${text}`, sentAt })
    .from(groupMessages)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(groupId, seat.groupId), isShown, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.sentAt, row.id]);
}

/** The sender's own id again changes nothing, so a retry is harmless. */
export function sendMessage(
  db: Db,
  seat: Seat,
  message: Pick<Message, 'id' | 'text'>,
): Promise<void> {
  // Later than the group's last message, whatever the clock says, so that a chat keeps its order.
  const afterLast = sql`(select max(${sentAt}) + 1 from ${groupMessages} where ${eq(groupId, seat.groupId)})`;
  return withGroupLocked(db, seat, async (tx) => {
    await requireMember(tx, seat);
    await tx
      .insert(groupMessages)
      .values({ ...seat, ...message, sentAt: sql`greatest(${Date.now()}, ${afterLast})` })
      .onConflictDoNothing();
    const isTheirs = and(eq(id, message.id), eq(userId, seat.userId), eq(groupId, seat.groupId));
    if (!(await tx.$count(groupMessages, isTheirs))) throw refusal('not_found');
  });
}

/** Its sender or an organiser may. */
export function removeMessage(db: Db, seat: Seat, messageId: string): Promise<void> {
  const which = and(eq(id, messageId), eq(groupId, seat.groupId));
  return withGroupLocked(db, seat, async (tx) => {
    const role = await requireMember(tx, seat);
    const [message] = await tx.select({ userId }).from(groupMessages).where(which);
    if (found(message).userId !== seat.userId && !isOrganiser(role)) throw refusal('forbidden');
    await tx.update(groupMessages).set({ text: null }).where(which);
  });
}
