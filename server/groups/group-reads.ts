import { and, eq, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Page } from '@/core/api/page';
import type { Group } from '@/core/groups/group';
import { groupQuery } from '@/core/groups/group-schema';
import type { Db } from '@/server/db/database';
import { groupLogos, groupMembers, groups } from '@/server/db/schema/groups';
import { contains } from '@/server/db/text-search';
import type { ApiContext } from '@/server/http/env';
import { found } from '@/server/http/errors';
import { readQuery } from '@/server/http/input';
import { keyset } from '@/server/http/paging';

import type { Seat } from './access';
import { logoUrl } from './logos';

const own = alias(groupMembers, 'own');

const MINE = {
  joined: isNotNull(own.role),
  organised: ne(own.role, 'member'),
  none: isNull(own.role),
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder
function groupsFor(db: Db, userId: string, which: SQL | undefined) {
  return db
    .select({
      id: groups.id,
      name: groups.name,
      logoUrl,
      place: groups.place,
      memberCount: db.$count(groupMembers, eq(groupMembers.groupId, groups.id)),
      role: own.role,
      createdAt: groups.createdAt,
    })
    .from(groups)
    .leftJoin(own, and(eq(own.groupId, groups.id), eq(own.userId, userId)))
    .leftJoin(groupLogos, eq(groupLogos.groupId, groups.id))
    .where(which);
}

/** Anyone with an account sees this much of a group. It names nobody. */
export async function readGroup(db: Db, { groupId, userId }: Seat): Promise<Group> {
  const [group] = await groupsFor(db, userId, eq(groups.id, groupId));
  return found(group);
}

/** Groups whose name or place holds the typed text, newest first. */
export async function listGroups(c: ApiContext): Promise<Page<Group>> {
  const { q, mine } = readQuery(c, groupQuery);
  const paging = keyset(c, [groups.createdAt, groups.id]);
  const matches = or(contains(groups.name, q), contains(sql`(${groups.place} ->> 'name')`, q));
  const which = and(matches, mine && MINE[mine], paging.where);
  const rows = await groupsFor(c.var.db, c.var.user.id, which)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ createdAt, id }) => [createdAt, id]);
}
