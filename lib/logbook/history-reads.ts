import { and, between, count, desc, eq, min, sql, type SQL } from 'drizzle-orm';

import type { LocalDate } from '@/core/calendar';
import { yearBounds, yearOf } from '@/core/logbook/year-grid';
import type { Activity, Session } from '@/core/sessions/session';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { ownSessions, sessionColumns } from '@/lib/sessions/session-rows';

export type HistoryFilter = { activity: Activity | null; year: number | null };

export const NO_FILTER: HistoryFilter = { activity: null, year: null };

function inYear(year: number): SQL {
  return between(sessions.localDate, ...yearBounds(year));
}

function matching({ activity, year }: HistoryFilter): SQL | undefined {
  return and(
    activity ? eq(sessions.activity, activity) : undefined,
    year ? inYear(year) : undefined,
  );
}

/** Newest first, from just below `after`. The id orders sessions that share an instant. */
export function readHistory(
  filter: HistoryFilter,
  limit: number,
  after?: Session,
): Promise<Session[]> {
  const below =
    after && sql`(${sessions.startedAt}, ${sessions.id}) < (${after.startedAt}, ${after.id})`;
  return db
    .select(sessionColumns)
    .from(sessions)
    .where(ownSessions(matching(filter), below))
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(limit);
}

export function countHistory(filter: HistoryFilter): Promise<number> {
  return db.$count(sessions, ownSessions(matching(filter)));
}

export async function readFirstYear(): Promise<number | null> {
  const [row] = await db
    .select({ first: min(sessions.localDate) })
    .from(sessions)
    .where(ownSessions());
  return row?.first ? yearOf(row.first) : null;
}

export async function readSessionsPerDay(year: number): Promise<Map<LocalDate, number>> {
  const rows = await db
    .select({ date: sessions.localDate, total: count() })
    .from(sessions)
    .where(ownSessions(inYear(year)))
    .groupBy(sessions.localDate);
  return new Map(rows.map(({ date, total }) => [date, total]));
}
