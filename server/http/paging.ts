import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Context } from 'hono';
import { z } from 'zod';

import type { Page } from '@/core/api/page';

import { readQuery } from './input';

type Position = [at: number, id: string];

type Paging = {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than a page, which shows whether another follows. */
  limit: number;
  page: <Item>(rows: Item[], positionOf: (row: Item) => Position) => Page<Item>;
};

const pageQuery = z.object({
  cursor: z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([z.coerce.number<string>().int(), z.uuid()]))
    .optional(),
});

/** Pages by an instant and an id, from `?cursor=`. New rows never shift a later page. */
export function keyset(
  c: Context,
  [at, id]: [at: AnyColumn, id: AnyColumn],
  { size = 30, oldestFirst = false } = {},
): Paging {
  const { cursor } = readQuery(c, pageQuery);
  const beyond = oldestFirst ? sql`>` : sql`<`;
  return {
    where: cursor && sql`(${at}, ${id}) ${beyond} (${cursor[0]}, ${cursor[1]})`,
    orderBy: [at, id].map((column) => (oldestFirst ? asc(column) : desc(column))),
    limit: size + 1,
    page: (rows, positionOf) => {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return { items: rows.slice(0, size), next: last ? positionOf(last).join('_') : null };
    },
  };
}
