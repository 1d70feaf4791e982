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

/**
 * Inserts rows. Where `key` is taken, it overwrites the columns that the rows name. A batch travels
 * as one JSON value, since binding a parameter for each cell takes longer than storing it.
 */
export async function upsert<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  key: SQLiteColumn[],
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const named = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in (rows[0] ?? {}),
  );
  const list = (parts: string[]): SQL => sql.raw(parts.join(', '));
  const names = named.map(([, { name }]) => `"${name}"`);
  const cellsOf = (row: Record<string, unknown>): unknown[] =>
    named.map(([field, column]) =>
      row[field] == null ? null : column.mapToDriverValue(row[field]),
    );

  for (const batch of inBatches(rows)) {
    // Without a `where`, SQLite reads `on conflict` as the start of a join's condition.
    await tx.run(sql`insert into ${table} (${list(names)})
      select ${list(names.map((_, index) => `value ->> ${index}`))}
      from json_each(${JSON.stringify(batch.map(cellsOf))}) where true
      on conflict (${list(key.map(({ name }) => `"${name}"`))})
      do update set ${list(names.map((name) => `${name} = excluded.${name}`))}`);
  }
}
