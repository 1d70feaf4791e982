import type { Bounds } from '@/core/numbers';
import type { CentiCelsius, Unit } from '@/core/temperature';

import type { MinutesTerms, PlanActivity, PlanTerms } from './plan';

export const PRESETS = ['shower', 'tub', 'swim', 'sauna', 'colder'] as const;
export type Preset = (typeof PRESETS)[number];

export const WEEKS_BOUNDS = { min: 2, max: 12 } as const;
export const DAYS_BOUNDS = { min: 1, max: 5 } as const;
export const HOLD_BOUNDS = { min: 30, max: 150 } as const;
const DEFAULT_WATER_TEMP: CentiCelsius = 1_000;

/** `value` bounds every step, the first and the last alike. `grain` is one tap of a stepper. */
export type PlanLimits = { value: Bounds; step: Bounds; grain: number };

const MINUTES_LIMITS: Record<PlanActivity, PlanLimits> = {
  cold_shower: { value: { min: 10, max: 180 }, step: { min: 0, max: 30 }, grain: 5 },
  ice_bath: { value: { min: 15, max: 300 }, step: { min: 0, max: 30 }, grain: 5 },
  nature_swim: { value: { min: 10, max: 180 }, step: { min: 0, max: 15 }, grain: 5 },
  sauna: { value: { min: 300, max: 1_200 }, step: { min: 0, max: 120 }, grain: 30 },
};

const COLDER_LIMITS: Record<Unit, PlanLimits> = {
  C: { value: { min: 5, max: 20 }, step: { min: 0.5, max: 1 }, grain: 0.5 },
  F: { value: { min: 41, max: 68 }, step: { min: 1, max: 2 }, grain: 1 },
};

const COLDER_PACE = {
  C: { startValue: 15, stepPerWeek: 1 },
  F: { startValue: 60, stepPerWeek: 2 },
};

const MINUTES_PRESETS = {
  shower: { activity: 'cold_shower', startValue: 30, stepPerWeek: 15, daysPerWeek: 3 },
  tub: { activity: 'ice_bath', startValue: 30, stepPerWeek: 15, daysPerWeek: 3 },
  swim: { activity: 'nature_swim', startValue: 10, stepPerWeek: 5, daysPerWeek: 2 },
  sauna: { activity: 'sauna', startValue: 480, stepPerWeek: 60, daysPerWeek: 2 },
} satisfies Record<string, Partial<MinutesTerms>>;

const PRESET_BY_ACTIVITY: Record<PlanActivity, Preset> = {
  cold_shower: 'shower',
  ice_bath: 'tub',
  nature_swim: 'swim',
  sauna: 'sauna',
};

export function presetTerms(preset: Preset, unit: Unit): PlanTerms {
  if (preset === 'colder') {
    const pace = { ...COLDER_PACE[unit], weeks: 6, daysPerWeek: 3 };
    return { type: 'colder', activity: 'ice_bath', holdSec: 120, unit, ...pace };
  }
  const usualWaterTemp = preset === 'tub' ? DEFAULT_WATER_TEMP : null;
  return { type: 'minutes', weeks: 8, usualWaterTemp, ...MINUTES_PRESETS[preset] };
}

/** The preset that a plan is, or is a variation of. */
export function presetOf(terms: PlanTerms): Preset {
  return terms.type === 'colder' ? 'colder' : PRESET_BY_ACTIVITY[terms.activity];
}

export function limitsOf(terms: PlanTerms): PlanLimits {
  return terms.type === 'colder' ? COLDER_LIMITS[terms.unit] : MINUTES_LIMITS[terms.activity];
}
