import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { createSerialQueue } from '@/core/serial';

import { claimDatabase } from './claim';
import { migrate } from './migrate';

/** What `transact` hands to its work. Functions that write take one, so callers can group them. */
export type Transaction = Parameters<Parameters<SqliteRemoteDatabase['transaction']>[0]>[0];

let connection: Promise<SQLiteDatabase> | undefined;

async function connect(): Promise<SQLiteDatabase> {
  await claimDatabase();
  const sqlite = await openDatabaseAsync('rime.db');
  await migrate(sqlite);
  await sqlite.execAsync('PRAGMA foreign_keys = ON');
  return sqlite;
}

/** Opens and migrates the database on first use. After a failure, the next call tries again. */
function open(): Promise<SQLiteDatabase> {
  connection ??= connect().catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

async function execute(sql: string, params: SQLiteBindValue[]): Promise<unknown[][]> {
  const statement = await (await open()).prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing a failed statement fails too, and would hide the real error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

/** For reading. Every write goes through `transact`. */
export const db = drizzle(async (sql, params, method) => {
  const rows = await execute(sql, params);
  return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
});

const inTurn = createSerialQueue();
const listeners = new Set<() => void>();

/** Runs `work` all or nothing. One connection holds one transaction, so calls never nest. */
export function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  // Listeners hear of a rollback too: a read may have seen rows that are now gone.
  return inTurn(() => db.transaction(work)).finally(() =>
    listeners.forEach((listener) => listener()),
  );
}

export function onDatabaseChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
