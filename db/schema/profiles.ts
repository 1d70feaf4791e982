import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Me } from '@/core/api/account';
import type { Settings } from '@/core/settings/settings';

/** One row for each person on each server, and one for using the phone with no account. */
export const profiles = sqliteTable(
  'profiles',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    serverUrl: text('server_url'),
    userId: text('user_id'),
    settings: text('settings', { mode: 'json' }).$type<Settings>().notNull(),
    /** Added to the phone's clock to give the server's. */
    clockSkewMs: integer('clock_skew_ms').notNull().default(0),
    /** The server's last word on the user, so that their name and subscription are known offline. */
    user: text('user', { mode: 'json' }).$type<Me>(),
    /** False with no account, after signing out, and once the server has refused the token. */
    signedIn: integer('signed_in', { mode: 'boolean' }).notNull().default(false),
    /** The server's database at the last sign-in or sync, and how far it has been pulled. */
    databaseId: text('database_id'),
    cursor: text('cursor'),
  },
  (table) => [uniqueIndex('profiles_account').on(table.serverUrl, table.userId)],
);

/** The column that ties a row to its owner. Removing a profile removes everything of theirs. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder type
export const ownerColumn = () =>
  integer('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
