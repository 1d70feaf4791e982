import { integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';

import { instant } from './users';

/** One row, made with the database. */
export const identity = pgTable('identity', {
  name: text('name').primaryKey(),
  id: uuid('id').notNull().defaultRandom(),
});

/** The table that rate-limiter-flexible expects, in its column order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: instant('expire'),
});
