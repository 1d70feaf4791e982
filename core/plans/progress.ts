import { addDays, mondayOf, type LocalDate } from '@/core/calendar';
import type { Session } from '@/core/sessions/session';

import type { Plan } from './plan';
import { datesOfWeek, judgeWeek, levelAfter, visitsIn, type PlanWeek, type Visit } from './week';

/** After this many weeks away the body has lost the habit, so the plan starts afresh. */
const LAPSE_WEEKS = 6;

export type PlanStatus = 'active' | 'finished' | 'lapsed' | 'ended';

export type Progress = {
  plan: Plan;
  status: PlanStatus;
  /** The day that this is the state on. */
  today: LocalDate;
  /** Every week before `week`, oldest first. */
  pastWeeks: PlanWeek[];
  /** The open week, or the week in which the plan stopped. */
  week: PlanWeek;
  /** Includes `week` as soon as it is done. */
  weeksDone: number;
};

/** A plan's whole state, from the log alone, so that any change to the log corrects it. */
export function replay(plan: Plan, sessions: readonly Session[], date: LocalDate): Progress {
  // After a flight westward the phone's date can be before the plan's first.
  const today = date < plan.startedAt ? plan.startedAt : date;
  const lastDay = plan.endedAt !== null && plan.endedAt < today ? plan.endedAt : today;
  const byDate = new Map<LocalDate, Visit[]>();
  for (const visit of visitsIn(plan, sessions)) {
    if (visit.date < plan.startedAt || visit.date > lastDay) continue;
    byDate.set(visit.date, [...(byDate.get(visit.date) ?? []), visit]);
  }

  const pastWeeks: PlanWeek[] = [];
  let [monday, level, weeksDone, weeksAway] = [mondayOf(plan.startedAt), 0, 0, 0];
  for (;;) {
    const nextMonday = addDays(monday, 7);
    const inWeek = datesOfWeek(monday).flatMap((day) => byDate.get(day) ?? []);
    const week = judgeWeek(plan, { monday, level }, inWeek);
    weeksDone += week.done ? 1 : 0;
    weeksAway = inWeek.length === 0 ? weeksAway + 1 : 0;

    const state = { plan, today, pastWeeks, week, weeksDone };
    if (weeksDone === plan.weeks) return { ...state, status: 'finished' };
    if (nextMonday > lastDay) return { ...state, status: plan.endedAt ? 'ended' : 'active' };
    if (weeksAway === LAPSE_WEEKS) return { ...state, status: 'lapsed' };

    pastWeeks.push(week);
    [monday, level] = [nextMonday, levelAfter(week)];
  }
}

export function allWeeks({ pastWeeks, week }: Progress): PlanWeek[] {
  return [...pastWeeks, week];
}

/** The levels of the weeks after the open one, if every one of them goes to plan. */
export function levelsAhead({ plan, status, week, pastWeeks }: Progress): number[] {
  if (status !== 'active') return [];
  const staysPut = week.done
    ? week.outcome !== 'up'
    : plan.stayWeeks.includes(week.monday) || week.visits.some(({ feltBad }) => feltBad);
  const length = plan.weeks - pastWeeks.filter(({ done }) => done).length - 1;
  return Array.from({ length }, (_, index) => week.level + index + (staysPut ? 0 : 1));
}
