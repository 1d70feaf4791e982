import type { LocalDate } from '@/core/calendar';
import type { Activity, Phase } from '@/core/sessions/session';
import type { CentiCelsius, Unit } from '@/core/temperature';

export type PlanActivity = Exclude<Activity, 'contrast'>;

type Pace = {
  /** Seconds a session in a minutes plan, and degrees in the plan's unit in a colder plan. */
  startValue: number;
  stepPerWeek: number;
  /** How many weeks to complete, however long that takes. */
  weeks: number;
  daysPerWeek: number;
};

export type MinutesTerms = Pace & {
  type: 'minutes';
  activity: PlanActivity;
  /** Stands in for an ice bath that has no temperature. `null` for other activities. */
  usualWaterTemp: CentiCelsius | null;
};

export type ColderTerms = Pace & {
  type: 'colder';
  activity: 'ice_bath';
  holdSec: number;
  unit: Unit;
};

/** What a person chooses in setup. */
export type PlanTerms = MinutesTerms | ColderTerms;

/** Holds no progress: that is replayed from the log. */
export type Plan = PlanTerms & {
  id: string;
  /** Orders plans that began on the same day. */
  createdAt: number;
  startedAt: LocalDate;
  endedAt: LocalDate | null;
  /** The Mondays of the weeks in which the user chose to stay on the step. */
  stayWeeks: LocalDate[];
};

export function planPhase({ activity }: Pick<PlanTerms, 'activity'>): Phase {
  return activity === 'sauna' ? 'heat' : 'cold';
}

/** The activities whose sessions a plan looks at. */
export function activitiesFor({ activity }: Pick<PlanTerms, 'activity'>): Activity[] {
  return activity === 'ice_bath' || activity === 'sauna' ? [activity, 'contrast'] : [activity];
}

/** The step at a level, from 0, in the terms of `startValue`. */
export function stepValue(terms: PlanTerms, level: number): number {
  const change = level * terms.stepPerWeek;
  if (terms.type === 'minutes') return terms.startValue + change;
  return Math.round((terms.startValue - change) * 10) / 10;
}

export function lastStepValue(terms: PlanTerms): number {
  return stepValue(terms, terms.weeks - 1);
}

/** How long a session at this level lasts, unless the water shortens it. */
export function stepSeconds(terms: PlanTerms, level: number): number {
  return terms.type === 'colder' ? terms.holdSec : stepValue(terms, level);
}

/**
 * Leaves at most one running plan for cold and one for heat, newest first. Two phones can each
 * start one while offline, so a plan ends on the day that a newer one of its phase began.
 */
export function settlePlans(plans: readonly Plan[]): Plan[] {
  const newer: Partial<Record<Phase, Plan>> = {};
  return [...plans]
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1))
    .map((plan) => {
      const successor = newer[planPhase(plan)];
      newer[planPhase(plan)] = plan;
      return successor && plan.endedAt === null ? endedOn(plan, successor.startedAt) : plan;
    });
}

/** Never before its start, which a flight westward could otherwise bring about. */
export function endedOn(plan: Plan, date: LocalDate): Plan {
  return { ...plan, endedAt: date < plan.startedAt ? plan.startedAt : date };
}
