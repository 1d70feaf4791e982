import { weekdayOf } from '@/core/calendar';

import type { PlanStatus, Progress } from './progress';

export type NextSession =
  Exclude<PlanStatus, 'active'> | 'doneToday' | 'weekDone' | 'tooFewDays' | 'due';

/** What the plan asks of today: the first of these that applies. */
export function nextSession({ plan, status, week, today }: Progress): NextSession {
  if (status !== 'active') return status;
  if (week.countedDays.includes(today)) return 'doneToday';
  if (week.done) return 'weekDone';
  return canFinishWeek({ plan, week, today }) ? 'due' : 'tooFewDays';
}

/** Whether enough days are left, today included unless it has counted already. */
export function canFinishWeek({
  plan,
  week,
  today,
}: Pick<Progress, 'plan' | 'week' | 'today'>): boolean {
  const daysLeft = 7 - weekdayOf(today) + (week.countedDays.includes(today) ? 0 : 1);
  return week.countedDays.length + daysLeft >= plan.daysPerWeek;
}
