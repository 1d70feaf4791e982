import { and, eq, ne, not, sql } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import type { Attendee } from '@/core/events/event';
import { eventAnswers } from '@/server/db/schema/events';
import { personColumns, users } from '@/server/db/schema/users';
import { blockedBetween } from '@/server/friends/blocks';
import type { ApiContext } from '@/server/http/env';
import { refusal } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';

import { readEvent } from './event-reads';

const { eventId, userId, status, answeredAt } = eventAnswers;

/** Who is going or may go, in the order of their first answers. Nobody sees who said no. */
export async function listAttendees(c: ApiContext, id: string): Promise<Page<Attendee>> {
  const { db, user } = c.var;
  if (!(await readEvent(db, user.id, id)).canSeeAttendees) throw refusal('not_found');
  const paging = keyset(c, [answeredAt, userId], { oldestFirst: true });
  const isShown = and(ne(status, 'no'), not(blockedBetween(user.id, userId)));
  const rows = await db
    .select({ ...personColumns, answer: sql<Attendee['answer']>`${status}`, answeredAt })
    .from(eventAnswers)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(eventId, id), isShown, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => [row.answeredAt, row.id]);
}
