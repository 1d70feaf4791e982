import { gte, sql } from 'drizzle-orm';

import { addDays, type LocalDate } from '@/core/calendar';
import type { CentiCelsius } from '@/core/temperature';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { ownSessions } from '@/lib/sessions/session-rows';

export const TREND_RANGES = ['quarter', 'year', 'all'] as const;
export const TREND_FIELDS = ['waterTemp', 'saunaTemp'] as const;

export type TrendRange = (typeof TREND_RANGES)[number];
export type TrendField = (typeof TREND_FIELDS)[number];
export type TrendPoint = { date: LocalDate; temperature: CentiCelsius };

/** A longer range averages over a longer period, so a chart never has more than it can show. */
const RANGES = {
  quarter: { days: 92, period: sql`${sessions.localDate}` },
  year: { days: 365, period: sql`${sessions.monday}` },
  all: { days: null, period: sql`substr(${sessions.localDate}, 1, 7)` },
};

/** Average temperatures, oldest first, each dated by the first session of its period. */
export async function readTrends(
  range: TrendRange,
  today: LocalDate,
): Promise<Record<TrendField, TrendPoint[]>> {
  const { days, period } = RANGES[range];
  const rows = await db
    .select({
      date: sql<LocalDate>`min(${sessions.localDate})`,
      waterTemp: sql<CentiCelsius | null>`round(avg(${sessions.waterTemp}))`,
      saunaTemp: sql<CentiCelsius | null>`round(avg(${sessions.saunaTemp}))`,
    })
    .from(sessions)
    .where(ownSessions(days ? gte(sessions.localDate, addDays(today, -days)) : undefined))
    .groupBy(period)
    .orderBy(period);
  const pointsOf = (field: TrendField): TrendPoint[] =>
    rows.flatMap(({ date, [field]: temperature }) =>
      temperature === null ? [] : [{ date, temperature }],
    );
  return { waterTemp: pointsOf('waterTemp'), saunaTemp: pointsOf('saunaTemp') };
}
