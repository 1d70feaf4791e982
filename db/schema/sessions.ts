import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ACTIVITIES, SOURCES, VISIBILITIES, type Round } from '@/core/sessions/session';

import { ownerColumn } from './profiles';

export const sessions = sqliteTable(
  'sessions',
  {
    profileId: ownerColumn(),
    id: text('id').notNull(),
    activity: text('activity', { enum: ACTIVITIES }).notNull(),
    startedAt: integer('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    durationSec: integer('duration_sec').notNull(),
    targetSec: integer('target_sec'),
    rounds: text('rounds', { mode: 'json' }).$type<Round[]>().notNull(),
    waterTemp: integer('water_temp'),
    airTemp: integer('air_temp'),
    saunaTemp: integer('sauna_temp'),
    placeId: text('place_id'),
    feel: integer('feel'),
    note: text('note').notNull(),
    source: text('source', { enum: SOURCES }).notNull(),
    externalId: text('external_id'),
    visibility: text('visibility', { enum: VISIBILITIES }).notNull(),

    // What core/ makes of the fields above, so that SQL can group and sum without repeating rules.
    localDate: text('local_date').notNull(),
    monday: text('monday').notNull(),
    coldSec: integer('cold_sec').notNull(),
    heatSec: integer('heat_sec').notNull(),
    longestColdSec: integer('longest_cold_sec').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.id] }),
    index('sessions_by_start').on(table.profileId, table.startedAt),
    index('sessions_by_day').on(table.profileId, table.localDate),
    index('sessions_by_week').on(table.profileId, table.monday, table.coldSec, table.heatSec),
    index('sessions_by_activity').on(
      table.profileId,
      table.activity,
      table.startedAt,
      table.utcOffsetMin,
    ),
    index('sessions_by_longest_cold').on(table.profileId, table.longestColdSec, table.startedAt),
    index('sessions_by_water').on(table.profileId, table.waterTemp, table.startedAt),
    index('sessions_by_sauna').on(table.profileId, table.saunaTemp, table.startedAt),
  ],
);
