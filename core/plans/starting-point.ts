import { clamp } from '@/core/numbers';
import type { Session } from '@/core/sessions/session';
import { toDegrees } from '@/core/temperature';

import { stepSeconds, type MinutesTerms, type PlanTerms } from './plan';
import { WEEKS_BOUNDS, limitsOf } from './presets';
import { allWeeks, type Progress } from './progress';
import { stepTemperature } from './target';
import { visitsIn } from './week';

/** How far back, and at how many sessions, a suggested start looks. */
export const RECENT = { days: 28, sessions: 5 } as const;

/** The middle of the recent sessions that did not feel bad, rounded to the easier side. */
export function suggestedStart(terms: PlanTerms, recent: readonly Session[]): number | null {
  const { value: bounds, grain } = limitsOf(terms);
  const easiestFirst = visitsIn(terms, recent)
    .filter(({ feltBad }) => !feltBad)
    .flatMap(({ staySec, waterTemp }) => {
      if (terms.type === 'minutes') return [Math.floor(staySec / grain) * grain];
      if (waterTemp === null) return [];
      return [Math.ceil(toDegrees(waterTemp, terms.unit) / grain) * grain];
    })
    .sort((a, b) => (terms.type === 'minutes' ? a - b : b - a));
  const middle = easiestFirst[Math.floor((easiestFirst.length - 1) / 2)];
  if (middle === undefined) return null;
  // A colder plan cannot stand still, so it needs room for one step.
  const min = bounds.min + (terms.type === 'colder' ? terms.stepPerWeek : 0);
  return clamp(middle, { min, max: bounds.max });
}

/** The same terms from another start, cut short where the steps would leave their bounds. */
export function startingAt(terms: PlanTerms, startValue: number): PlanTerms {
  const { min, max } = limitsOf(terms).value;
  const room = terms.type === 'minutes' ? max - startValue : startValue - min;
  const weeks = Math.floor(room / terms.stepPerWeek) + 1;
  if (weeks >= WEEKS_BOUNDS.min) {
    return { ...terms, startValue, weeks: Math.min(terms.weeks, weeks) };
  }
  return { ...terms, startValue, stepPerWeek: 0 };
}

/** A level plan at the last target that was met. Staying in longer than it earns nothing. */
export function keepItUp(progress: Progress): MinutesTerms {
  const { plan, week } = progress;
  const last = allWeeks(progress)
    .flatMap(({ visits }) => visits)
    .filter(({ verdict }) => verdict === 'counted')
    .at(-1);
  return {
    type: 'minutes',
    activity: plan.activity,
    startValue: last?.target.targetSec ?? stepSeconds(plan, week.level),
    stepPerWeek: 0,
    weeks: plan.weeks,
    daysPerWeek: plan.daysPerWeek,
    usualWaterTemp:
      plan.type === 'colder' ? stepTemperature(plan, week.level) : plan.usualWaterTemp,
  };
}
