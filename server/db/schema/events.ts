import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ANSWERS } from '@/core/events/event';

import { groupColumn, placeCopy } from './groups';
import { instant, userColumn, users } from './users';

/** An event belongs either to its host group or to its planner, and is deleted with that one. */
export const events = pgTable(
  'events',
  {
    id: uuid('id').primaryKey(),
    groupId: groupColumn(),
    plannerId: uuid('planner_id').references(() => users.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    startsAt: instant('starts_at').notNull(),
    place: placeCopy().notNull(),
    cancelled: boolean('cancelled').notNull().default(false),
  },
  (table) => [
    index('events_by_start').on(table.startsAt, table.id),
    index('events_by_group').on(table.groupId, table.startsAt),
    index('events_by_planner').on(table.plannerId),
  ],
);

export const eventAnswers = pgTable(
  'event_answers',
  {
    eventId: uuid('event_id')
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: userColumn(),
    status: text('status', { enum: ANSWERS }).notNull(),
    answeredAt: instant('answered_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index('event_answers_by_user').on(table.userId),
  ],
);
