import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Database } from './database';

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // The pool replaces a lost connection, but an unheard error event would end the process.
  pool.on('error', (error) => console.error(`Lost a database connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const client = await pool.connect();
  try {
    // Processes that start together take turns. Ending the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
  return {
    db: drizzle(pool),
    query: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
}
