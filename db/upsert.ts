import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './connection';

/** Keeps a statement well under SQLite's limit on parameters, and the screen responsive. */
const ROWS_PER_STATEMENT = 200;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Inserts rows. Where `key` is taken, it overwrites the columns that the rows name. */
export async function upsert<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  key: SQLiteColumn[],
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const set: Record<string, SQL> = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    if (rows[0] && name in rows[0]) set[name] = sql`excluded.${sql.identifier(column.name)}`;
  }
  for (const batch of inBatches(rows)) {
    await tx
      .insert(table as SQLiteTable)
      .values(batch)
      .onConflictDoUpdate({ target: key, set });
  }
}
