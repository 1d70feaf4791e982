import { count, desc, sql } from 'drizzle-orm';

import { sum } from '@/core/numbers';
import type { Activity } from '@/core/sessions/session';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { ownSessions } from '@/lib/sessions/session-rows';

/** Counts of sessions: from Monday, from midnight, and from the most frequent activity. */
export type Patterns = {
  byWeekday: number[];
  byHour: number[];
  byActivity: { activity: Activity; total: number }[];
};

// Hours since Monday began, on the clock where the session was. 1970 began 72 hours into its week.
const hourOfWeek = sql<number>`((${sessions.startedAt} / 60000 + ${sessions.utcOffsetMin}) / 60 + 72) % 168`;

export async function readPatterns(): Promise<Patterns> {
  const [hours, byActivity] = await Promise.all([
    db
      .select({ hour: hourOfWeek, total: count() })
      .from(sessions)
      .where(ownSessions())
      .groupBy(hourOfWeek),
    db
      .select({ activity: sessions.activity, total: count() })
      .from(sessions)
      .where(ownSessions())
      .groupBy(sessions.activity)
      .orderBy(desc(count())),
  ]);
  const tally = (length: number, slotOf: (hour: number) => number): number[] =>
    Array.from({ length }, (_, slot) =>
      sum(hours.filter(({ hour }) => slotOf(hour) === slot).map(({ total }) => total)),
    );
  return {
    byWeekday: tally(7, (hour) => Math.floor(hour / 24)),
    byHour: tally(24, (hour) => hour % 24),
    byActivity,
  };
}
