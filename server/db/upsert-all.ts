import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';

/** PostgreSQL refuses text with a NUL or half of a surrogate pair, and with it the whole batch. */
function storable(_: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '\uFFFD') : value;
}

/**
 * Inserts whole rows, or overwrites those with the same `target`. They travel as one JSON value,
 * since building a parameter for each cell takes longer than the database takes to store it.
 */
export async function upsertAll<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferSelect'][],
  conflict: { target: PgColumn | PgColumn[]; setWhere?: SQL },
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table as PgTable));
  const fields = columns.map(([key, column]) => sql.raw(`"${key}" ${column.getSQLType()}`));
  const json = JSON.stringify(rows, storable);
  const set = columns.map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]);
  await db
    .insert(table as PgTable)
    .select(sql`select * from json_to_recordset(${json}::text::json) as given ${fields}`)
    .onConflictDoUpdate({ ...conflict, set: Object.fromEntries(set) });
}
