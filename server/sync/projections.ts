import { and, eq, inArray, ne } from 'drizzle-orm';

import { localDateOf } from '@/core/calendar';
import { secondsIn } from '@/core/sessions/session';
import type { SyncRecord } from '@/core/sync/record';
import type { Db } from '@/server/db/database';
import { places } from '@/server/db/schema/places';
import { sessions } from '@/server/db/schema/sessions';
import { upsertAll } from '@/server/db/upsert-all';

/** The kinds that other routes query, and so have tables of their own beside the synced records. */
const TABLES = [
  ['session', sessions],
  ['place', places],
] as const;

const idsOf = (records: SyncRecord[], kind: string): string[] =>
  records.filter((record) => record.kind === kind).map(({ id }) => id);

/** The ids among `records` that belong to someone else. */
export async function othersIds(tx: Db, userId: string, records: SyncRecord[]): Promise<string[]> {
  const taken: string[] = [];
  for (const [kind, table] of TABLES) {
    const ids = idsOf(records, kind);
    if (ids.length === 0) continue;
    const rows = await tx
      .select({ id: table.id })
      .from(table)
      .where(and(inArray(table.id, ids), ne(table.userId, userId)));
    taken.push(...rows.map(({ id }) => id));
  }
  return taken;
}

export async function project(tx: Db, userId: string, records: SyncRecord[]): Promise<void> {
  const sessionRows = records.flatMap(({ kind, data }) =>
    kind === 'session' && data
      ? {
          ...data,
          userId,
          localDate: localDateOf(data),
          coldSec: secondsIn(data, 'cold'),
          heatSec: secondsIn(data, 'heat'),
        }
      : [],
  );
  const placeRows = records.flatMap(({ kind, data }) =>
    kind === 'place' && data ? { ...data, userId } : [],
  );
  const rowsOf = { session: sessionRows, place: placeRows };
  const deleted = records.filter(({ data }) => data === null);

  for (const [kind, table] of TABLES) {
    const isOwn = eq(table.userId, userId);
    const gone = idsOf(deleted, kind);
    if (gone.length > 0) await tx.delete(table).where(and(isOwn, inArray(table.id, gone)));
    await upsertAll(tx, table, rowsOf[kind], { target: table.id, setWhere: isOwn });
  }
}
