import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const folded = (text: SQLWrapper | string): SQL => sql`lower(${text}::text)`;

/** Whether a column holds the typed text, in any case. `%` and `_` mean only themselves. */
export function contains(column: SQLWrapper, typed: string): SQL {
  return sql`strpos(${folded(column)}, ${folded(typed)}) > 0`;
}
