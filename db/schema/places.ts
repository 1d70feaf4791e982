import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WaterReading } from '@/core/safety/guidance';

import { ownerColumn } from './profiles';

export const places = sqliteTable(
  'places',
  {
    profileId: ownerColumn(),
    id: text('id').notNull(),
    name: text('name').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    isPublic: integer('is_public', { mode: 'boolean' }).notNull(),
    /** False for someone else's public place, which is remembered here and never synced. */
    isOwn: integer('is_own', { mode: 'boolean' }).notNull(),
    /** The server's latest reading when it was last asked, kept for use offline. */
    sharedWater: text('shared_water', { mode: 'json' }).$type<WaterReading>(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] })],
);
