import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The sessions that this phone writes to its health store. They have no owner here, so that an
 * edit still reaches the store after a log has joined an account.
 */
export const healthExports = sqliteTable('health_exports', {
  sessionId: text('session_id').primaryKey(),
  /** The `updatedAt` of the version that the store holds, or `null` while it holds none. */
  writtenStamp: integer('written_stamp'),
});
