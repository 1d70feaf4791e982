import { and, count, desc, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { LocalDate } from '@/core/calendar';
import { READING_MAX_AGE_MS, type WaterReading } from '@/core/safety/guidance';
import type { Activity, Session } from '@/core/sessions/session';
import type { WeekTotals } from '@/core/streaks/streak';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';

import { ownSessions, sessionColumns } from './session-rows';

export async function readSession(id: string): Promise<Session | null> {
  const [session] = await readLatestSessions(1, eq(sessions.id, id));
  return session ?? null;
}

/** Newest first. */
export function readLatestSessions(limit: number, condition?: SQL): Promise<Session[]> {
  return db
    .select(sessionColumns)
    .from(sessions)
    .where(ownSessions(condition))
    .orderBy(desc(sessions.startedAt))
    .limit(limit);
}

/** Every week with a session, oldest first. */
export function readWeekTotals(): Promise<WeekTotals[]> {
  return db
    .select({
      monday: sessions.monday,
      sessions: count(),
      coldSec: sql<number>`sum(${sessions.coldSec})`,
      heatSec: sql<number>`sum(${sessions.heatSec})`,
    })
    .from(sessions)
    .where(ownSessions())
    .groupBy(sessions.monday)
    .orderBy(sessions.monday);
}

/** Every day with a session, from `since` if given, oldest first. */
export async function readSessionDays(since?: LocalDate): Promise<LocalDate[]> {
  const rows = await db
    .selectDistinct({ day: sessions.localDate })
    .from(sessions)
    .where(ownSessions(since ? gte(sessions.localDate, since) : undefined))
    .orderBy(sessions.localDate);
  return rows.map(({ day }) => day);
}

/** The water temperature last logged for an activity, if it is fresh enough to use. */
export async function readRecentWater(
  activity: Activity,
  now: number,
): Promise<WaterReading | null> {
  const [session] = await readLatestSessions(
    1,
    and(
      gte(sessions.startedAt, now - READING_MAX_AGE_MS),
      eq(sessions.activity, activity),
      isNotNull(sessions.waterTemp),
    ),
  );
  if (!session || session.waterTemp === null) return null;
  return { waterTemp: session.waterTemp, observedAt: session.startedAt };
}
