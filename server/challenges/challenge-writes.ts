import { TZDate } from '@date-fns/tz';
import { and, eq, gt, inArray, notExists, or } from 'drizzle-orm';

import { addDays, noonOf, type LocalDate } from '@/core/calendar';
import {
  FREE_ACTIVE_CHALLENGES,
  hasEnded,
  MAX_CHALLENGE_MEMBERS,
  type Challenge,
  type NewChallenge,
} from '@/core/challenges/challenge';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { challengeMembers, challenges } from '@/server/db/schema/challenges';
import { friendships } from '@/server/db/schema/friends';
import { friendsOf, isSubscriber } from '@/server/friends/friendships';
import { ApiError, refusal } from '@/server/http/errors';

import { readChallenge } from './challenge-reads';

function midnightAfter(date: LocalDate, timeZone: string): number {
  const next = noonOf(addDays(date, 1));
  const instant = new TZDate(next.getFullYear(), next.getMonth(), next.getDate(), timeZone);
  if (Number.isNaN(instant.getTime())) throw refusal('invalid_request', { field: 'timeZone' });
  return instant.getTime();
}

function requireNotEnded(challenge: Challenge): void {
  if (hasEnded(challenge, Date.now())) throw new ApiError(409, 'challenge_ended');
}

async function requireRoomForChallenge(tx: Db, userId: string): Promise<void> {
  if (await isSubscriber(tx, userId)) return;
  const active = await tx
    .select({ id: challenges.id })
    .from(challengeMembers)
    .innerJoin(challenges, eq(challenges.id, challengeMembers.challengeId))
    .where(
      and(
        eq(challengeMembers.userId, userId),
        eq(challengeMembers.membership, 'joined'),
        gt(challenges.endsAt, Date.now()),
      ),
    );
  if (active.length >= FREE_ACTIVE_CHALLENGES) throw new ApiError(402, 'challenge_limit');
}

/** Holds the challenge, so that its members are counted and changed by one request at a time. */
async function lockChallenge(tx: Db, id: string): Promise<void> {
  await tx.select().from(challenges).where(eq(challenges.id, id)).for('update');
}

async function addInvitations(
  tx: Db,
  challengeId: string,
  invitedBy: string,
  personIds: string[],
): Promise<void> {
  if (personIds.length === 0) return;
  const friends = await tx
    .select({ userId: friendships.otherId })
    .from(friendships)
    .where(and(friendsOf(invitedBy), inArray(friendships.otherId, personIds)));
  if (friends.length < new Set(personIds).size) throw new ApiError(404, 'not_a_friend');
  const invitation = { challengeId, membership: 'invited', invitedBy } as const;
  await tx
    .insert(challengeMembers)
    .values(friends.map(({ userId }) => ({ ...invitation, userId })))
    .onConflictDoNothing();
  const members = await tx.$count(challengeMembers, eq(challengeMembers.challengeId, challengeId));
  if (members > MAX_CHALLENGE_MEMBERS) throw new ApiError(409, 'challenge_full');
}

/** An id that is already taken changes nothing, so a retry is harmless. */
export function createChallenge(db: Db, userId: string, request: NewChallenge): Promise<void> {
  const { timeZone, inviteeIds, ...terms } = request;
  const endsAt = midnightAfter(terms.endsOn, timeZone);
  return withUsersLocked(db, [userId], async (tx) => {
    const [created] = await tx
      .insert(challenges)
      .values({ ...terms, endsAt })
      .onConflictDoNothing()
      .returning();
    if (!created) return;
    if (hasEnded(created, Date.now())) {
      throw refusal('invalid_request', { field: 'endsOn', messageKey: 'challenges.errors.past' });
    }
    await requireRoomForChallenge(tx, userId);
    await tx
      .insert(challengeMembers)
      .values({ challengeId: terms.id, userId, membership: 'joined' });
    await addInvitations(tx, terms.id, userId, inviteeIds);
  });
}

export function invite(db: Db, userId: string, id: string, personId: string): Promise<void> {
  return withUsersLocked(db, [userId], async (tx) => {
    await lockChallenge(tx, id);
    const challenge = await readChallenge(tx, userId, id);
    if (challenge.membership !== 'joined') throw refusal('forbidden');
    requireNotEnded(challenge);
    await addInvitations(tx, id, userId, [personId]);
  });
}

export function joinChallenge(db: Db, userId: string, id: string): Promise<void> {
  return withUsersLocked(db, [userId], async (tx) => {
    await lockChallenge(tx, id);
    const challenge = await readChallenge(tx, userId, id);
    if (challenge.membership === 'joined') return;
    requireNotEnded(challenge);
    await requireRoomForChallenge(tx, userId);
    await tx
      .update(challengeMembers)
      .set({ membership: 'joined', invitedBy: null })
      .where(and(eq(challengeMembers.challengeId, id), eq(challengeMembers.userId, userId)));
  });
}

/** Also declines an invitation. The leaver's open invitations go too, as does an empty challenge. */
export function leaveChallenge(db: Db, userId: string, id: string): Promise<void> {
  const inChallenge = eq(challengeMembers.challengeId, id);
  const theirs = or(eq(challengeMembers.userId, userId), eq(challengeMembers.invitedBy, userId));
  return withUsersLocked(db, [userId], async (tx) => {
    await lockChallenge(tx, id);
    await readChallenge(tx, userId, id);
    await tx.delete(challengeMembers).where(and(inChallenge, theirs));
    const isEmpty = notExists(tx.select().from(challengeMembers).where(inChallenge));
    await tx.delete(challenges).where(and(eq(challenges.id, id), isEmpty));
  });
}
