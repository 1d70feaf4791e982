import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small values that belong to this phone and are never synced, such as the running timer. */
export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
