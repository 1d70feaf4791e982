import { and, eq, gt, ne, not, sql, type SQL } from 'drizzle-orm';

import { normalHandle } from '@/core/api/account';
import type { Page } from '@/core/api/page';
import type { Contact, Relation } from '@/core/friends/friends';
import type { Db } from '@/server/db/database';
import { friendships } from '@/server/db/schema/friends';
import { personColumns, users } from '@/server/db/schema/users';
import { found } from '@/server/http/errors';

import { blockedBetween, hasBlocked } from './blocks';

const SEARCH_PAGE = 20;

/** Byte order puts an exact match before every longer handle, in any database locale. */
const handleOrder = sql`${users.handle} collate "C"`;

/** People, with what each is to the user. Those who have blocked the user do not exist. */
function readContacts(db: Db, userId: string, which: SQL | undefined): Promise<Contact[]> {
  const relation = sql<Relation>`case
    when ${users.id} = ${userId} then 'self'
    when ${hasBlocked(userId, users.id)} then 'blocked'
    else coalesce(${friendships.relation}, 'none') end`;
  return db
    .select({ ...personColumns, relation })
    .from(users)
    .leftJoin(friendships, and(eq(friendships.userId, userId), eq(friendships.otherId, users.id)))
    .where(and(which, not(hasBlocked(users.id, userId))))
    .orderBy(handleOrder)
    .limit(SEARCH_PAGE + 1);
}

export async function contactById(db: Db, userId: string, id: string): Promise<Contact> {
  const [contact] = await readContacts(db, userId, eq(users.id, id));
  return found(contact);
}

export async function contactByHandle(db: Db, userId: string, handle: string): Promise<Contact> {
  const [contact] = await readContacts(db, userId, eq(users.handle, normalHandle(handle)));
  return found(contact);
}

/** Handles that start with the text. The cursor is the last handle of the page before. */
export async function searchPeople(
  db: Db,
  userId: string,
  { q, cursor = '' }: { q: string; cursor?: string },
): Promise<Page<Contact>> {
  const start = normalHandle(q);
  if (!start) return { items: [], next: null };
  const matches = await readContacts(
    db,
    userId,
    and(
      sql`starts_with(${users.handle}, ${start})`,
      gt(handleOrder, cursor),
      ne(users.id, userId),
      not(blockedBetween(userId, users.id)),
    ),
  );
  const items = matches.slice(0, SEARCH_PAGE);
  return { items, next: matches.length > SEARCH_PAGE ? (items.at(-1)?.handle ?? null) : null };
}
