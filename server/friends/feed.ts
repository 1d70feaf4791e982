import { and, desc, eq, isNotNull } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import type { FeedItem } from '@/core/friends/friends';
import { friendships, snowflakes } from '@/server/db/schema/friends';
import { places } from '@/server/db/schema/places';
import { sessions } from '@/server/db/schema/sessions';
import { personColumns, users } from '@/server/db/schema/users';
import type { ApiContext } from '@/server/http/env';
import { keyset } from '@/server/http/paging';

import { friendsOf } from './friendships';

/**
 * Reads at most a page from each friend's index and keeps the newest of those, so the cost follows
 * the number of friends, and neither the number of users nor the length of anyone's log.
 */
export async function readFeed(c: ApiContext): Promise<Page<FeedItem>> {
  const { db, user } = c.var;
  const paging = keyset(c, [sessions.startedAt, sessions.id]);

  const ofFriend = db
    .select({ id: sessions.id, startedAt: sessions.startedAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, friendships.otherId),
        eq(sessions.visibility, 'friends'),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
    .as('of_friend');
  const newest = db
    .select({ id: ofFriend.id })
    .from(friendships)
    .crossJoinLateral(ofFriend)
    .where(friendsOf(user.id))
    .orderBy(desc(ofFriend.startedAt), desc(ofFriend.id))
    .limit(paging.limit)
    .as('newest');

  const rows = await db
    .select({
      id: sessions.id,
      activity: sessions.activity,
      startedAt: sessions.startedAt,
      utcOffsetMin: sessions.utcOffsetMin,
      durationSec: sessions.durationSec,
      waterTemp: sessions.waterTemp,
      airTemp: sessions.airTemp,
      saunaTemp: sessions.saunaTemp,
      person: personColumns,
      placeName: places.name,
      cheered: isNotNull(snowflakes.id).mapWith(Boolean),
    })
    .from(newest)
    .innerJoin(sessions, eq(sessions.id, newest.id))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(places, and(eq(places.id, sessions.placeId), eq(places.isPublic, true)))
    .leftJoin(
      snowflakes,
      and(eq(snowflakes.sessionId, sessions.id), eq(snowflakes.fromId, user.id)),
    )
    .orderBy(...paging.orderBy);
  return paging.page(rows, ({ startedAt, id }) => [startedAt, id]);
}
