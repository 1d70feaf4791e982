import type { LocalDate } from '@/core/calendar';
import { wholeMinutes } from '@/core/duration';
import { badgesFor, type Achievements } from '@/core/logbook/badges';
import { sum } from '@/core/numbers';
import type { Settings } from '@/core/settings/settings';
import { bestStreak, countingMondays, currentStreak, type StreakUnit } from '@/core/streaks/streak';
import { readSessionDays, readWeekTotals } from '@/lib/sessions/session-reads';

import { withEarnedDates, type DatedBadge } from './badge-dates';

export type Totals = {
  achievements: Achievements;
  badges: DatedBadge[];
  streak: { unit: StreakUnit; current: number; best: number };
};

export async function readTotals(settings: Settings, today: LocalDate): Promise<Totals> {
  const [weeks, days] = await Promise.all([readWeekTotals(), readSessionDays()]);
  const periods = { week: countingMondays(weeks, settings), day: days };
  const best = { week: bestStreak(periods.week, 'week'), day: bestStreak(days, 'day') };
  const unit = settings.streakMode === 'daily' ? 'day' : 'week';
  const achievements = {
    sessions: sum(weeks.map((week) => week.sessions)),
    coldMinutes: wholeMinutes(sum(weeks.map((week) => week.coldSec))),
    heatMinutes: wholeMinutes(sum(weeks.map((week) => week.heatSec))),
    weeks: best.week,
    days: best.day,
  };
  const badges = await withEarnedDates(badgesFor(achievements), settings, {
    weeks,
    mondays: periods.week,
    days,
  });
  return {
    achievements,
    badges,
    streak: { unit, current: currentStreak(periods[unit], unit, today), best: best[unit] },
  };
}
