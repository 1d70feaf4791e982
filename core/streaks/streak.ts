import { addDays, daysBetween, mondayOf, type LocalDate } from '@/core/calendar';
import type { Phase } from '@/core/sessions/session';
import type { Settings } from '@/core/settings/settings';

/** The weekly targets, in minutes. */
export const WEEKLY_TARGETS: Record<Phase, number> = { cold: 11, heat: 57 };

export type WeekTotals = { monday: LocalDate; sessions: number; coldSec: number; heatSec: number };
export type WeekRule = Pick<Settings, 'weekRuleMinSessions' | 'weekRuleMinMinutes'>;
export type StreakUnit = 'week' | 'day';

const DAYS_IN: Record<StreakUnit, number> = { week: 7, day: 1 };

/** Every rule that is on must hold, and a week always needs one session. */
export function weekCounts(week: WeekTotals, rule: WeekRule): boolean {
  return (
    week.sessions >= Math.max(1, rule.weekRuleMinSessions) &&
    week.coldSec + week.heatSec >= rule.weekRuleMinMinutes * 60
  );
}

export function countingMondays(weeks: readonly WeekTotals[], rule: WeekRule): LocalDate[] {
  return weeks.filter((week) => weekCounts(week, rule)).map((week) => week.monday);
}

/**
 * The length of the run that is still alive. `periods` are the Mondays or the days that count,
 * oldest first. The open week or day cannot break the run until it is over.
 */
export function currentStreak(
  periods: readonly LocalDate[],
  unit: StreakUnit,
  today: LocalDate,
): number {
  const step = DAYS_IN[unit];
  const open = unit === 'week' ? mondayOf(today) : today;
  const last = periods.at(-1);
  if (last === undefined || last < addDays(open, -step)) return 0;

  // The run begins at the first period with no gap after it. Bisecting keeps a streak of years
  // as cheap as one of days.
  let [low, high] = [0, periods.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const unbroken =
      daysBetween(periods[middle] ?? last, last) === (periods.length - 1 - middle) * step;
    [low, high] = unbroken ? [low, middle] : [middle + 1, high];
  }
  return periods.length - low;
}

/** The longest run among `periods`, which are as for `currentStreak`. */
export function bestStreak(periods: readonly LocalDate[], unit: StreakUnit): number {
  let [best, run] = [0, 0];
  periods.forEach((period, index) => {
    const previous = periods[index - 1];
    run = previous && daysBetween(previous, period) === DAYS_IN[unit] ? run + 1 : 1;
    best = Math.max(best, run);
  });
  return best;
}
