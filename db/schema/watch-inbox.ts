import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Session } from '@/core/sessions/session';

import { ownerColumn } from './profiles';

/** Sessions from the watch, which wait here until their owner is a subscriber. */
export const watchInbox = sqliteTable('watch_inbox', {
  externalId: text('external_id').primaryKey(),
  profileId: ownerColumn(),
  session: text('session', { mode: 'json' }).$type<Session>().notNull(),
});
