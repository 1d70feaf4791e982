import type { Db } from './database';
import { identity } from './schema/server-state';

/** The id that this database was given when a server first opened it. */
export async function databaseIdOf(db: Db): Promise<string> {
  await db.insert(identity).values({ name: 'database' }).onConflictDoNothing();
  const [row] = await db.select().from(identity);
  if (!row) throw new Error('The database has no identity.');
  return row.id;
}
