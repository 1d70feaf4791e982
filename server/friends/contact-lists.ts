import { and, eq } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import type { Contact, ListedRelation } from '@/core/friends/friends';
import { blocks, friendships } from '@/server/db/schema/friends';
import { personColumns, users } from '@/server/db/schema/users';
import type { ApiContext } from '@/server/http/env';
import { keyset } from '@/server/http/paging';

/** The people who have one relation to the user, the latest first. */
export async function listContacts(
  c: ApiContext,
  relation: ListedRelation,
): Promise<Page<Contact>> {
  const { db, user } = c.var;
  const table = relation === 'blocked' ? blocks : friendships;
  const related = relation === 'blocked' ? undefined : eq(friendships.relation, relation);
  const paging = keyset(c, [table.since, table.otherId]);
  const rows = await db
    .select({ person: personColumns, since: table.since })
    .from(table)
    .innerJoin(users, eq(users.id, table.otherId))
    .where(and(eq(table.userId, user.id), related, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, next } = paging.page(rows, ({ since, person }) => [since, person.id]);
  return { items: items.map(({ person }) => ({ ...person, relation })), next };
}
