import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { userColumn } from './users';

/** Places that are not deleted, public or not. Sync keeps it in step. */
export const places = pgTable(
  'places',
  {
    id: uuid('id').primaryKey(),
    userId: userColumn(),
    name: text('name').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    isPublic: boolean('is_public').notNull(),
  },
  (table) => [index('places_by_user').on(table.userId)],
);
