import { count, inArray, sql } from 'drizzle-orm';

import { daysBetween, type LocalDate } from '@/core/calendar';
import { wholeMinutes } from '@/core/duration';
import type { Badge } from '@/core/logbook/badges';
import { weekCounts, type WeekRule, type WeekTotals } from '@/core/streaks/streak';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { ownSessions } from '@/lib/sessions/session-rows';

export type DatedBadge = Badge & { earnedOn?: LocalDate };

/** The weeks with a session, the Mondays of those that count, and the days with a session. */
type Periods = { weeks: WeekTotals[]; mondays: LocalDate[]; days: LocalDate[] };
type DayTotals = WeekTotals & { day: LocalDate };
type Goal = (totals: WeekTotals) => boolean;
/** The week in which a badge was earned, the totals before that week, and what they had to reach. */
type Crossing = { before: WeekTotals; monday: LocalDate; goal: Goal };

const NOTHING: WeekTotals = { monday: '', sessions: 0, coldSec: 0, heatSec: 0 };

const AMOUNTS = {
  sessions: (totals: WeekTotals) => totals.sessions,
  coldMinutes: (totals: WeekTotals) => wholeMinutes(totals.coldSec),
  heatMinutes: (totals: WeekTotals) => wholeMinutes(totals.heatSec),
};

/** The first period that brings the running totals to the goal, and the totals before it. */
function firstToReach<Period extends WeekTotals>(
  goal: Goal,
  periods: Period[],
  before = NOTHING,
): (Period & { before: WeekTotals }) | undefined {
  for (const period of periods) {
    const after = {
      monday: period.monday,
      sessions: before.sessions + period.sessions,
      coldSec: before.coldSec + period.coldSec,
      heatSec: before.heatSec + period.heatSec,
    };
    if (goal(after)) return { ...period, before };
    before = after;
  }
  return undefined;
}

/** The first date that ends `length` of them in a row, `step` days apart. */
function endOfFirstRun(dates: LocalDate[], length: number, step: number): LocalDate | undefined {
  return dates.find((date, index) => {
    const first = dates[index - length + 1];
    return first !== undefined && daysBetween(first, date) === (length - 1) * step;
  });
}

function readDaysOf(mondays: LocalDate[]): Promise<DayTotals[]> {
  return db
    .select({
      monday: sessions.monday,
      day: sessions.localDate,
      sessions: count(),
      coldSec: sql<number>`sum(${sessions.coldSec})`,
      heatSec: sql<number>`sum(${sessions.heatSec})`,
    })
    .from(sessions)
    .where(ownSessions(inArray(sessions.monday, mondays)))
    .groupBy(sessions.monday, sessions.localDate)
    .orderBy(sessions.monday, sessions.localDate);
}

/** Weekly totals find the week in which each badge was earned, and only those are read by day. */
export async function withEarnedDates(
  badges: Badge[],
  rule: WeekRule,
  { weeks, mondays, days }: Periods,
): Promise<DatedBadge[]> {
  const crossings = badges.map(({ group, threshold, earned }): Crossing | undefined => {
    if (!earned || group === 'days') return undefined;
    if (group === 'weeks') {
      const monday = endOfFirstRun(mondays, threshold, 7);
      const goal: Goal = (week) => weekCounts(week, rule);
      return monday ? { monday, before: NOTHING, goal } : undefined;
    }
    const goal: Goal = (totals) => AMOUNTS[group](totals) >= threshold;
    const week = firstToReach(goal, weeks);
    return week && { ...week, goal };
  });
  const dayTotals = await readDaysOf(crossings.flatMap((crossing) => crossing?.monday ?? []));

  return badges.map((badge, index) => {
    const crossing = crossings[index];
    if (crossing) {
      const week = dayTotals.filter(({ monday }) => monday === crossing.monday);
      return { ...badge, earnedOn: firstToReach(crossing.goal, week, crossing.before)?.day };
    }
    const isDays = badge.earned && badge.group === 'days';
    return isDays ? { ...badge, earnedOn: endOfFirstRun(days, badge.threshold, 1) } : badge;
  });
}
