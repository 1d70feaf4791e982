import { and, eq, exists, not, type SQL } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import type { Snowflake, SnowflakeBox } from '@/core/friends/friends';
import type { Db } from '@/server/db/database';
import { friendships, snowflakes } from '@/server/db/schema/friends';
import { sessions } from '@/server/db/schema/sessions';
import { personColumns, users } from '@/server/db/schema/users';
import type { ApiContext } from '@/server/http/env';
import { ApiError } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';

import { blockedBetween } from './blocks';
import { friendsOf } from './friendships';

/** Picks the sessions that the user's feed can show. */
function sharedWith(db: Db, userId: string): SQL | undefined {
  const owner = and(friendsOf(userId), eq(friendships.otherId, sessions.userId));
  return and(
    eq(sessions.visibility, 'friends'),
    exists(db.select().from(friendships).where(owner)),
  );
}

/** There is one for each sender and session, so a repeat changes nothing. */
export async function sendSnowflake(db: Db, fromId: string, sessionId: string): Promise<void> {
  const [session] = await db
    .select({ toId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), sharedWith(db, fromId)));
  if (!session) throw new ApiError(404, 'session_not_shared');
  await db
    .insert(snowflakes)
    .values({ fromId, toId: session.toId, sessionId, sentAt: Date.now() })
    .onConflictDoNothing();
}

export async function listSnowflakes(c: ApiContext, box: SnowflakeBox): Promise<Page<Snowflake>> {
  const { db, user } = c.var;
  const paging = keyset(c, [snowflakes.sentAt, snowflakes.id]);
  const { own, other, visible } = {
    sent: { own: snowflakes.fromId, other: snowflakes.toId, visible: sharedWith(db, user.id) },
    received: {
      own: snowflakes.toId,
      other: snowflakes.fromId,
      visible: not(blockedBetween(user.id, snowflakes.fromId)),
    },
  }[box];

  const rows = await db
    .select({
      id: snowflakes.id,
      sentAt: snowflakes.sentAt,
      person: personColumns,
      session: {
        id: sessions.id,
        activity: sessions.activity,
        startedAt: sessions.startedAt,
        utcOffsetMin: sessions.utcOffsetMin,
      },
    })
    .from(snowflakes)
    .innerJoin(sessions, eq(sessions.id, snowflakes.sessionId))
    .innerJoin(users, eq(users.id, other))
    .where(and(eq(own, user.id), visible, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ sentAt, id }) => [sentAt, id]);
}
