import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ACTIVITIES, SOURCES, VISIBILITIES } from '@/core/sessions/session';

import { instant, userColumn } from './users';

/**
 * What the feed, leaderboards and water readings query. Sync keeps it in step. It has no deleted
 * sessions, and no note or feel, so no query here can show those.
 */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: userColumn(),
    activity: text('activity', { enum: ACTIVITIES }).notNull(),
    startedAt: instant('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    durationSec: integer('duration_sec').notNull(),
    waterTemp: integer('water_temp'),
    airTemp: integer('air_temp'),
    saunaTemp: integer('sauna_temp'),
    /** No foreign key: a session can arrive before its place, and outlive it. */
    placeId: uuid('place_id'),
    source: text('source', { enum: SOURCES }).notNull(),
    visibility: text('visibility', { enum: VISIBILITIES }).notNull(),
    localDate: date('local_date').notNull(),
    coldSec: integer('cold_sec').notNull(),
    heatSec: integer('heat_sec').notNull(),
  },
  (table) => [
    // The last columns let the feed and a leaderboard skip rows that lie all over the table.
    index('sessions_by_start').on(table.userId, table.startedAt, table.id, table.visibility),
    index('sessions_by_day').on(
      table.userId,
      table.localDate,
      table.visibility,
      table.source,
      table.coldSec,
      table.heatSec,
    ),
    index('sessions_by_place').on(table.placeId, table.startedAt),
  ],
);
