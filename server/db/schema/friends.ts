import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './sessions';
import { instant, userColumn } from './users';

/** A row for each side of a friendship or request, so that every list is one index range. */
export const friendships = pgTable(
  'friendships',
  {
    userId: userColumn(),
    otherId: userColumn('other_id'),
    relation: text('relation', { enum: ['friend', 'sent', 'received'] }).notNull(),
    since: instant('since').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.otherId] }),
    index('friendships_by_other').on(table.otherId),
  ],
);

/** `userId` has blocked `otherId`. Two such people have no row in `friendships`. */
export const blocks = pgTable(
  'blocks',
  { userId: userColumn(), otherId: userColumn('other_id'), since: instant('since').notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.otherId] }),
    index('blocks_by_other').on(table.otherId),
  ],
);

export const snowflakes = pgTable(
  'snowflakes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    fromId: userColumn('from_id'),
    toId: userColumn('to_id'),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    sentAt: instant('sent_at').notNull(),
  },
  (table) => [
    uniqueIndex('snowflakes_once').on(table.sessionId, table.fromId),
    index('snowflakes_sent').on(table.fromId, table.sentAt, table.id),
    index('snowflakes_received').on(table.toId, table.sentAt, table.id),
  ],
);
