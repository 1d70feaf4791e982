import { addDays, localDateOf, type LocalDate } from '@/core/calendar';
import { FEEL_BOUNDS, longestStay, type Session } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';

import { activitiesFor, planPhase, type Plan, type PlanTerms } from './plan';
import { isShortened, isTooWarm, targetAt, type Target } from './target';

/** Nobody should stay in to chase the last few seconds. */
const ENOUGH_PERCENT = 90;

/** A session as a plan sees it. */
export type Visit = {
  id: string;
  date: LocalDate;
  /** The session, or its longest contrast round of the plan's phase. */
  staySec: number;
  waterTemp: CentiCelsius | null;
  feltBad: boolean;
};

export type Verdict = 'counted' | 'sameDay' | 'short' | 'noTemperature' | 'tooWarm';
export type JudgedVisit = Visit & { target: Target; verdict: Verdict };

/** `up` and the three `held` outcomes are done weeks. */
export type Outcome = 'up' | 'heldByFeel' | 'heldByWater' | 'heldByChoice' | 'repeat' | 'easier';

export type PlanWeek = {
  monday: LocalDate;
  level: number;
  visits: JudgedVisit[];
  countedDays: LocalDate[];
  done: boolean;
  /** For a week that is still open, what would happen if it closed now. */
  outcome: Outcome;
};

export function datesOfWeek(monday: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

/** The sessions that a plan of this activity looks at, oldest first. */
export function visitsIn(terms: PlanTerms, sessions: readonly Session[]): Visit[] {
  const activities = activitiesFor(terms);
  return sessions
    .filter(({ activity }) => activities.includes(activity))
    .sort((a, b) => a.startedAt - b.startedAt)
    .map((session) => ({
      id: session.id,
      date: localDateOf(session),
      staySec: longestStay(session, planPhase(terms)),
      waterTemp: session.waterTemp,
      feltBad: session.feel === FEEL_BOUNDS.min,
    }))
    .filter(({ staySec }) => staySec > 0);
}

/** The shortest stay that counts for a target. */
export function enoughSeconds(targetSec: number): number {
  return Math.ceil((targetSec * ENOUGH_PERCENT) / 100);
}

function faultIn(plan: Plan, level: number, visit: Visit, target: Target): Verdict | null {
  if (visit.waterTemp === null && plan.type === 'colder') return 'noTemperature';
  if (visit.waterTemp !== null && isTooWarm(plan, level, visit.waterTemp)) return 'tooWarm';
  return visit.staySec < enoughSeconds(target.targetSec) ? 'short' : null;
}

export function judgeWeek(
  plan: Plan,
  { monday, level }: Pick<PlanWeek, 'monday' | 'level'>,
  visits: readonly Visit[],
): PlanWeek {
  const counted = new Set<LocalDate>();
  const unshortened = new Set<LocalDate>();
  const judged = visits.map((visit): JudgedVisit => {
    const target = targetAt(plan, level, visit.waterTemp);
    const fault = faultIn(plan, level, visit, target);
    const verdict = fault ?? (counted.has(visit.date) ? 'sameDay' : 'counted');
    if (!fault) counted.add(visit.date);
    if (!fault && !isShortened(target)) unshortened.add(visit.date);
    return { ...visit, target, verdict };
  });
  const done = counted.size >= plan.daysPerWeek;

  function outcome(): Outcome {
    if (!done) return counted.size > 0 ? 'repeat' : 'easier';
    if (visits.some(({ feltBad }) => feltBad)) return 'heldByFeel';
    if (unshortened.size < plan.daysPerWeek) return 'heldByWater';
    return plan.stayWeeks.includes(monday) ? 'heldByChoice' : 'up';
  }

  return { monday, level, visits: judged, countedDays: [...counted], done, outcome: outcome() };
}

export function levelAfter({ level, outcome }: PlanWeek): number {
  if (outcome === 'up') return level + 1;
  return outcome === 'easier' ? Math.max(0, level - 1) : level;
}
