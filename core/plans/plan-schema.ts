import { z } from 'zod';

import type { Bounds } from '@/core/numbers';
import { ACTIVITIES } from '@/core/sessions/session';
import { TEMPERATURE_BOUNDS, UNITS } from '@/core/temperature';

import { lastStepValue, type Plan, type PlanTerms } from './plan';
import { DAYS_BOUNDS, HOLD_BOUNDS, WEEKS_BOUNDS, limitsOf } from './presets';

/** Ten years of choosing to stay. */
const MAX_STAY_WEEKS = 520;

export type TermsField =
  'startValue' | 'stepPerWeek' | 'weeks' | 'daysPerWeek' | 'holdSec' | 'usualWaterTemp';

/** `lastStep` means that each number is allowed, but together they climb out of bounds. */
export type TermsProblem = TermsField | 'lastStep';

function isWithin(value: number, { min, max }: Bounds): boolean {
  return value >= min && value <= max;
}

/** The bounds of each number that these terms have. */
export function boundsOf(terms: PlanTerms): Partial<Record<TermsField, Bounds>> {
  const { value, step } = limitsOf(terms);
  const pace = {
    startValue: value,
    stepPerWeek: step,
    daysPerWeek: DAYS_BOUNDS,
    weeks: WEEKS_BOUNDS,
  };
  if (terms.type === 'colder') return { ...pace, holdSec: HOLD_BOUNDS };
  if (terms.activity !== 'ice_bath') return pace;
  return { ...pace, usualWaterTemp: TEMPERATURE_BOUNDS.waterTemp };
}

/** Everything that is wrong with the numbers. `NaN` stands for one that could not be read. */
export function problemsIn(terms: PlanTerms): TermsProblem[] {
  const numbers: Partial<Record<TermsField, number | null>> = terms;
  const problems = (Object.entries(boundsOf(terms)) as [TermsField, Bounds][])
    .filter(([field, bounds]) => {
      const value = numbers[field] ?? NaN;
      const inDegrees =
        terms.type === 'colder' && (field === 'startValue' || field === 'stepPerWeek');
      return !isWithin(value, bounds) || !(inDegrees || Number.isInteger(value));
    })
    .map(([field]) => field);
  if (problems.length > 0) return problems;
  return isWithin(lastStepValue(terms), limitsOf(terms).value) ? [] : ['lastStep'];
}

const shared = {
  id: z.uuid(),
  createdAt: z.int().min(0),
  startedAt: z.iso.date(),
  endedAt: z.iso.date().nullable(),
  stayWeeks: z.array(z.iso.date()).max(MAX_STAY_WEEKS),
  startValue: z.number(),
  stepPerWeek: z.number(),
  weeks: z.number(),
  daysPerWeek: z.number(),
};

/** What a plan must be, whether it is set up on this phone or synced. */
export const planSchema: z.ZodType<Plan> = z
  .discriminatedUnion('type', [
    z.object({
      ...shared,
      type: z.literal('minutes'),
      activity: z.enum(ACTIVITIES).exclude(['contrast']),
      usualWaterTemp: z.int().nullable(),
    }),
    z.object({
      ...shared,
      type: z.literal('colder'),
      activity: z.literal('ice_bath'),
      holdSec: z.number(),
      unit: z.enum(UNITS),
    }),
  ])
  .superRefine((plan, context) => {
    for (const problem of problemsIn(plan)) {
      context.addIssue({ code: 'custom', path: [problem], message: 'plans.errors.outOfBounds' });
    }
  })
  .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
    path: ['endedAt'],
    error: 'plans.errors.endsBeforeStart',
  });
