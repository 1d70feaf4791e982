import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { BILLING_PLANS } from '@/core/api/billing';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- drizzle's builder types */

/** Milliseconds since 1970, as everywhere in the app. */
export const instant = (name: string) => bigint(name, { mode: 'number' });

/** Ties a row to a user. Deleting an account removes every such row. */
export const userColumn = (name = 'user_id') =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  handle: text('handle').notNull().unique(),
  displayName: text('display_name').notNull(),
  passwordHash: text('password_hash').notNull(),
  recoveryHash: text('recovery_hash').notNull(),
  isPro: boolean('is_pro').notNull().default(false),
  billingPlan: text('billing_plan', { enum: BILLING_PLANS }),
  createdAt: instant('created_at').notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    userId: userColumn(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('tokens_by_user').on(table.userId)],
);

/** Select this wherever a reply names someone. */
export const personColumns = { id: users.id, handle: users.handle, displayName: users.displayName };
