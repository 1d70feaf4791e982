import { asc, desc, eq, gt, isNotNull, ne, type SQL } from 'drizzle-orm';

import { beatsRecord, lowestWins, RECORD_KINDS, type RecordKind } from '@/core/logbook/records';
import type { Session } from '@/core/sessions/session';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { ownSessions, sessionColumns } from '@/lib/sessions/session-rows';

export type PersonalRecord = { kind: RecordKind; best: { value: number; session: Session } | null };

/** Each has an index, so a record is found without reading the log. */
const COLUMNS = {
  longestCold: sessions.longestColdSec,
  coldestWater: sessions.waterTemp,
  hottestSauna: sessions.saunaTemp,
};

async function readBestValue(kind: RecordKind, condition?: SQL): Promise<number | null> {
  const column = COLUMNS[kind];
  const [row] = await db
    .select({ value: column })
    .from(sessions)
    .where(ownSessions(kind === 'longestCold' ? gt(column, 0) : isNotNull(column), condition))
    .orderBy(lowestWins(kind) ? asc(column) : desc(column))
    .limit(1);
  return row?.value ?? null;
}

/** A record stays with the first session to reach it. */
async function readRecord(kind: RecordKind): Promise<PersonalRecord> {
  const value = await readBestValue(kind);
  if (value === null) return { kind, best: null };
  const [session] = await db
    .select(sessionColumns)
    .from(sessions)
    .where(ownSessions(eq(COLUMNS[kind], value)))
    .orderBy(sessions.startedAt)
    .limit(1);
  return { kind, best: session ? { value, session } : null };
}

export function readRecords(): Promise<PersonalRecord[]> {
  return Promise.all(RECORD_KINDS.map(readRecord));
}

/** The records in which a session beats every other, and the version of itself that it replaced. */
export async function readBeatenRecords(
  session: Session,
  replaced: Session | null = null,
): Promise<RecordKind[]> {
  const rivals = await Promise.all(
    RECORD_KINDS.map((kind) => readBestValue(kind, ne(sessions.id, session.id))),
  );
  return RECORD_KINDS.filter((kind, index) =>
    beatsRecord(kind, session, rivals[index] ?? null, replaced),
  );
}
