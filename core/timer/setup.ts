import { clamp, type Bounds } from '@/core/numbers';
import { DURATION_BOUNDS, MAX_ROUND_ENTRIES, type Activity } from '@/core/sessions/session';

/** What is chosen before Begin. Contrast ignores `targetSec`, and only contrast has rounds. */
export type Setup = {
  activity: Activity;
  targetSec: number;
  /** Zero is off. */
  leadInSec: number;
  rounds: number;
  heatSec: number;
  coldSec: number;
  /** Zero is off. */
  changeoverSec: number;
};

export type SetupField = Exclude<keyof Setup, 'activity'>;

/** Six of the longest rounds come to the longest session that can be saved. */
const SETUP_BOUNDS: Record<SetupField, Bounds> = {
  targetSec: DURATION_BOUNDS,
  leadInSec: { min: 10, max: 600 },
  rounds: { min: 1, max: MAX_ROUND_ENTRIES / 2 },
  heatSec: { min: 5, max: 1200 },
  coldSec: { min: 5, max: 600 },
  changeoverSec: { min: 5, max: 600 },
};

const SETUP_FIELDS = Object.keys(SETUP_BOUNDS) as SetupField[];
const CAN_BE_OFF: readonly SetupField[] = ['leadInSec', 'changeoverSec'];

export const TARGET_PRESETS: Record<Activity, readonly number[]> = {
  ice_bath: [30, 60, 120, 180, 300],
  cold_shower: [15, 30, 60, 120, 180],
  nature_swim: [30, 60, 120, 180, 300],
  sauna: [120, 300, 600, 900, 1200],
  contrast: [],
};

const FIRST_TARGETS: Record<Activity, number> = {
  ice_bath: 60,
  cold_shower: 30,
  nature_swim: 60,
  sauna: 600,
  contrast: 60,
};

export function defaultSetup(activity: Activity): Setup {
  return {
    activity,
    targetSec: FIRST_TARGETS[activity],
    leadInSec: 0,
    rounds: 3,
    heatSec: 600,
    coldSec: 60,
    changeoverSec: 0,
  };
}

/** The first field that is out of bounds, if any. */
export function invalidField(setup: Setup): SetupField | undefined {
  return SETUP_FIELDS.find((field) => {
    const value = setup[field];
    if (value === 0 && CAN_BE_OFF.includes(field)) return false;
    return !Number.isInteger(value) || value !== clamp(value, SETUP_BOUNDS[field]);
  });
}

function stepSizeAt(seconds: number): number {
  if (seconds < 60) return 5;
  return seconds < 300 ? 15 : 60;
}

/** A field's value after one press of + or −. It is unchanged at either end. */
export function stepSetup(field: SetupField, value: number, direction: 1 | -1): number {
  const size = field === 'rounds' ? 1 : stepSizeAt(direction > 0 ? value : value - 1);
  const next = size * (direction > 0 ? Math.floor(value / size) + 1 : Math.ceil(value / size) - 1);
  const bounds = SETUP_BOUNDS[field];
  if (direction < 0 && next < bounds.min) return CAN_BE_OFF.includes(field) ? 0 : value;
  return clamp(next, bounds);
}
