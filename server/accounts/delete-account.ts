import { and, eq, inArray, notExists } from 'drizzle-orm';

import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { challengeMembers, challenges } from '@/server/db/schema/challenges';
import { users } from '@/server/db/schema/users';
import { leaveEveryGroup } from '@/server/groups/leaving';

async function holdChallengesOf(tx: Db, userId: string): Promise<string[]> {
  const theirs = tx
    .select({ id: challengeMembers.challengeId })
    .from(challengeMembers)
    .where(eq(challengeMembers.userId, userId));
  const held = await tx
    .select({ id: challenges.id })
    .from(challenges)
    .where(inArray(challenges.id, theirs))
    .orderBy(challenges.id)
    .for('update');
  return held.map(({ id }) => id);
}

/** The user's own rows go by cascade. What they shared goes on, unless nobody is left in it. */
export function deleteAccount(db: Db, userId: string): Promise<void> {
  return withUsersLocked(db, [userId], async (tx) => {
    await leaveEveryGroup(tx, userId);
    const challengeIds = await holdChallengesOf(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    const members = tx
      .select()
      .from(challengeMembers)
      .where(eq(challengeMembers.challengeId, challenges.id));
    await tx
      .delete(challenges)
      .where(and(inArray(challenges.id, challengeIds), notExists(members)));
  });
}
