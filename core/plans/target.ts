import { clamp } from '@/core/numbers';
import { suggestedRange } from '@/core/safety/guidance';
import { fromDegrees, type CentiCelsius } from '@/core/temperature';

import { stepSeconds, stepValue, type ColderTerms, type PlanTerms } from './plan';

const CAP_BOUNDS_SEC = { min: 30, max: 300 };
const CAP_GRAIN_SEC = 5;

/** A thermometer in a tub is no more exact than this. */
const WARMER_TOLERANCE: CentiCelsius = 50;

export type Target = {
  targetSec: number;
  /** What the step alone would ask. Longer than `targetSec` when the water shortened it. */
  stepSec: number;
  /** The temperature that the cap went by, given or assumed. */
  waterTemp: CentiCelsius | null;
};

/** The low end of the suggested range. Unknown water is treated as the coldest. */
export function waterCap(waterTemp: CentiCelsius | null): number {
  if (waterTemp === null) return CAP_BOUNDS_SEC.min;
  const { lowSec } = suggestedRange(waterTemp);
  return clamp(lowSec - (lowSec % CAP_GRAIN_SEC), CAP_BOUNDS_SEC);
}

export function hasWaterCap({ activity }: PlanTerms): boolean {
  return activity === 'ice_bath' || activity === 'nature_swim';
}

export function stepTemperature(terms: ColderTerms, level: number): CentiCelsius {
  return fromDegrees(stepValue(terms, level), terms.unit);
}

export function isTooWarm(terms: PlanTerms, level: number, waterTemp: CentiCelsius): boolean {
  return terms.type === 'colder' && waterTemp > stepTemperature(terms, level) + WARMER_TOLERANCE;
}

/** The step's time or the water's cap, whichever is shorter. */
export function targetAt(terms: PlanTerms, level: number, measured: CentiCelsius | null): Target {
  const stepSec = stepSeconds(terms, level);
  if (!hasWaterCap(terms)) return { targetSec: stepSec, stepSec, waterTemp: null };
  const assumed = terms.type === 'colder' ? stepTemperature(terms, level) : terms.usualWaterTemp;
  const waterTemp = measured ?? (terms.activity === 'ice_bath' ? assumed : null);
  return { targetSec: Math.min(stepSec, waterCap(waterTemp)), stepSec, waterTemp };
}

export function isShortened({ targetSec, stepSec }: Target): boolean {
  return targetSec < stepSec;
}
