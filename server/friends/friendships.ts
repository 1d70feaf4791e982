import { and, eq, ne, or, type AnyColumn, type SQL } from 'drizzle-orm';

import { FREE_FRIENDS, type Relation } from '@/core/friends/friends';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { challengeMembers } from '@/server/db/schema/challenges';
import { blocks, friendships } from '@/server/db/schema/friends';
import { users } from '@/server/db/schema/users';
import { ApiError, refusal } from '@/server/http/errors';

import { contactById } from './people';

type Pair = { userId: string; otherId: string };

function eitherWay(one: AnyColumn, other: AnyColumn, { userId, otherId }: Pair): SQL | undefined {
  return or(and(eq(one, userId), eq(other, otherId)), and(eq(one, otherId), eq(other, userId)));
}

const bothSides = (pair: Pair): SQL | undefined =>
  eitherWay(friendships.userId, friendships.otherId, pair);

/** Holds both people while their relation is read and changed, so that requests cannot cross. */
function changeRelation(
  db: Db,
  { userId, otherId }: Pair,
  change: (tx: Db, relation: Relation) => Promise<unknown>,
): Promise<unknown> {
  return withUsersLocked(db, [userId, otherId], async (tx) => {
    const { relation } = await contactById(tx, userId, otherId);
    if (relation === 'self') throw new ApiError(409, 'own_account');
    return change(tx, relation);
  });
}

export async function isSubscriber(db: Db, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), eq(users.isPro, true)))) > 0;
}

async function requireRoomForFriend(tx: Db, userId: string): Promise<void> {
  if (await isSubscriber(tx, userId)) return;
  const counted = and(eq(friendships.userId, userId), ne(friendships.relation, 'received'));
  if ((await tx.$count(friendships, counted)) >= FREE_FRIENDS) {
    throw new ApiError(402, 'friend_limit');
  }
}

/** The sender's place was already counted when they asked. */
async function accept(tx: Db, pair: Pair): Promise<void> {
  await requireRoomForFriend(tx, pair.userId);
  await tx
    .update(friendships)
    .set({ relation: 'friend', since: Date.now() })
    .where(bothSides(pair));
}

async function part(tx: Db, pair: Pair): Promise<void> {
  await tx.delete(friendships).where(bothSides(pair));
  const invitations = eitherWay(challengeMembers.userId, challengeMembers.invitedBy, pair);
  await tx.delete(challengeMembers).where(invitations);
}

/** Asking someone who has already asked accepts their request. Asking again changes nothing. */
export function requestFriend(db: Db, pair: Pair): Promise<unknown> {
  return changeRelation(db, pair, async (tx, relation) => {
    if (relation === 'blocked') throw refusal('not_found');
    if (relation === 'received') return accept(tx, pair);
    if (relation !== 'none') return;
    const { userId, otherId } = pair;
    const since = Date.now();
    await requireRoomForFriend(tx, userId);
    await tx.insert(friendships).values([
      { userId, otherId, relation: 'sent', since },
      { userId: otherId, otherId: userId, relation: 'received', since },
    ]);
  });
}

export function acceptFriend(db: Db, pair: Pair): Promise<unknown> {
  return changeRelation(db, pair, async (tx, relation) => {
    if (relation === 'received') return accept(tx, pair);
    if (relation !== 'friend') throw refusal('not_found');
  });
}

/** Ends a friendship, or declines or withdraws a request. */
export function removeFriend(db: Db, pair: Pair): Promise<unknown> {
  return changeRelation(db, pair, (tx) => part(tx, pair));
}

export function block(db: Db, pair: Pair): Promise<unknown> {
  return changeRelation(db, pair, async (tx) => {
    await part(tx, pair);
    await tx
      .insert(blocks)
      .values({ ...pair, since: Date.now() })
      .onConflictDoNothing();
  });
}

export function unblock(db: Db, pair: Pair): Promise<unknown> {
  const own = and(eq(blocks.userId, pair.userId), eq(blocks.otherId, pair.otherId));
  return changeRelation(db, pair, (tx) => tx.delete(blocks).where(own));
}

/** Picks the `friendships` rows of the user's accepted friends. */
export function friendsOf(userId: string): SQL | undefined {
  return and(eq(friendships.userId, userId), eq(friendships.relation, 'friend'));
}
