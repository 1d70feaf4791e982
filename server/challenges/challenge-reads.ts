import { and, between, eq, getTableColumns, ne, not, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/core/api/page';
import {
  rankTotals,
  type Challenge,
  type Leaderboard,
  type Metric,
} from '@/core/challenges/challenge';
import type { Db } from '@/server/db/database';
import { challengeMembers, challenges } from '@/server/db/schema/challenges';
import { sessions } from '@/server/db/schema/sessions';
import { personColumns, users } from '@/server/db/schema/users';
import { blockedBetween } from '@/server/friends/blocks';
import type { ApiContext } from '@/server/http/env';
import { found, refusal } from '@/server/http/errors';
import { keyset } from '@/server/http/paging';

/** Seconds are summed, then rounded down. */
const TOTALS: Record<Metric, SQL> = {
  sessions: sql`count(*)`,
  cold_minutes: sql`coalesce(sum(${sessions.coldSec}), 0) / 60`,
  heat_minutes: sql`coalesce(sum(${sessions.heatSec}), 0) / 60`,
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder
function challengesOf(db: Db, userId: string, which: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(challenges),
      membership: challengeMembers.membership,
      invitedBy: personColumns,
    })
    .from(challengeMembers)
    .innerJoin(challenges, eq(challenges.id, challengeMembers.challengeId))
    .leftJoin(users, eq(users.id, challengeMembers.invitedBy))
    .where(and(eq(challengeMembers.userId, userId), which));
}

/** A challenge exists only for those who have joined it or are invited. */
export async function readChallenge(db: Db, userId: string, id: string): Promise<Challenge> {
  const [challenge] = await challengesOf(db, userId, eq(challenges.id, id));
  return found(challenge);
}

/** The last to end comes first. An invitation lapses when its challenge ends. */
export async function listChallenges(c: ApiContext): Promise<Page<Challenge>> {
  const paging = keyset(c, [challenges.endsAt, challenges.id]);
  const standing = sql`(${challengeMembers.membership} = 'joined' or ${challenges.endsAt} > ${Date.now()})`;
  const rows = await challengesOf(c.var.db, c.var.user.id, and(standing, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ endsAt, id }) => [endsAt, id]);
}

/** One query, which reads only the members' sessions on the challenge's days. */
export async function readLeaderboard(db: Db, userId: string, id: string): Promise<Leaderboard> {
  const challenge = await readChallenge(db, userId, id);
  if (challenge.membership !== 'joined') throw refusal('not_found');

  const counted = db
    .select({ total: TOTALS[challenge.metric].mapWith(Number).as('total') })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, challengeMembers.userId),
        between(sessions.localDate, challenge.startsOn, challenge.endsOn),
        eq(sessions.visibility, 'friends'),
        ne(sessions.source, 'import'),
      ),
    )
    .as('counted');
  // A plain join would let PostgreSQL read every user to find a large challenge's members.
  const member = db
    .select(personColumns)
    .from(users)
    .where(eq(users.id, challengeMembers.userId))
    .limit(1)
    .as('member');
  const rows = await db
    .select({
      person: { id: member.id, handle: member.handle, displayName: member.displayName },
      membership: challengeMembers.membership,
      total: counted.total,
    })
    .from(challengeMembers)
    .crossJoinLateral(member)
    .crossJoinLateral(counted)
    .where(and(eq(challengeMembers.challengeId, id), not(blockedBetween(userId, member.id))))
    .orderBy(member.handle);

  const joined = rows.filter(({ membership }) => membership === 'joined');
  return {
    standings: rankTotals(joined, challenge.goal),
    invited: rows.filter(({ membership }) => membership === 'invited').map(({ person }) => person),
  };
}
