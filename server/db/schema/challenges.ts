import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { METRICS } from '@/core/challenges/challenge';

import { instant, userColumn, users } from './users';

/** A challenge belongs to its members, and goes on when the person who made it leaves. */
export const challenges = pgTable('challenges', {
  id: uuid('id').primaryKey(),
  metric: text('metric', { enum: METRICS }).notNull(),
  goal: integer('goal').notNull(),
  startsOn: date('starts_on').notNull(),
  endsOn: date('ends_on').notNull(),
  endsAt: instant('ends_at').notNull(),
});

export const challengeMembers = pgTable(
  'challenge_members',
  {
    challengeId: uuid('challenge_id')
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: userColumn(),
    membership: text('membership', { enum: ['invited', 'joined'] }).notNull(),
    /** Set only until the invitation is accepted. */
    invitedBy: uuid('invited_by').references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId] }),
    index('challenge_members_by_user').on(table.userId),
    index('challenge_members_by_inviter').on(table.invitedBy),
  ],
);
