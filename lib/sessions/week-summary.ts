import { mondayOf, type LocalDate } from '@/core/calendar';
import type { Settings } from '@/core/settings/settings';
import {
  countingMondays,
  currentStreak,
  weekCounts,
  type StreakUnit,
  type WeekTotals,
} from '@/core/streaks/streak';

import { readSessionDays, readWeekTotals } from './session-reads';

export type WeekSummary = {
  week: WeekTotals;
  /** The days of this week that have a session. */
  days: LocalDate[];
  /** `kept` once the open week or day counts. */
  streak: { length: number; unit: StreakUnit; kept: boolean };
};

export async function readWeekSummary(settings: Settings, today: LocalDate): Promise<WeekSummary> {
  const monday = mondayOf(today);
  const isDaily = settings.streakMode === 'daily';
  const [weeks, days] = await Promise.all([
    readWeekTotals(),
    readSessionDays(isDaily ? undefined : monday),
  ]);
  const week = weeks.find((totals) => totals.monday === monday) ?? {
    monday,
    sessions: 0,
    coldSec: 0,
    heatSec: 0,
  };
  const unit = isDaily ? 'day' : 'week';
  return {
    week,
    days: days.filter((day) => day >= monday),
    streak: {
      unit,
      length: currentStreak(isDaily ? days : countingMondays(weeks, settings), unit, today),
      kept: isDaily ? days.includes(today) : weekCounts(week, settings),
    },
  };
}
