import { randomUUID } from 'node:crypto';

import { sessionAt } from '@/__tests__/helpers/sessions';
import { addDays } from '@/core/calendar';
import type { Plan } from '@/core/plans/plan';
import { presetTerms, type Preset } from '@/core/plans/presets';
import type { Session } from '@/core/sessions/session';
import type { Unit } from '@/core/temperature';

/** A Monday. Daylight saving begins at the end of the third week from it. */
export const START = '2026-03-09';

export function planOf(preset: Preset, fields = {}, unit: Unit = 'C') {
  const record = { id: randomUUID(), createdAt: 1, startedAt: START, endedAt: null, stayWeeks: [] };
  return { ...presetTerms(preset, unit), ...record, ...fields } as Plan;
}

/** Weeks and weekdays both count from 1. */
export const dayOf = (week: number, weekday = 1) => addDays(START, (week - 1) * 7 + weekday - 1);

/** One session on each of a week's first days. A number is a duration. */
export function weekOf(plan: Plan, week: number, days: (number | Partial<Session>)[]) {
  return days.map((day, index) =>
    sessionAt(`${dayOf(week, index + 1)}T07:00`, {
      activity: plan.activity,
      ...(typeof day === 'number' ? { durationSec: day } : day),
    }),
  );
}

export const logOf = (plan: Plan, weeks: (number | Partial<Session>)[][]) =>
  weeks.flatMap((days, index) => weekOf(plan, index + 1, days));

export const thrice = <Day>(day: Day) => [day, day, day];
