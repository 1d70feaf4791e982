import { HOUR_MS } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import type { Activity } from '@/core/sessions/session';
import type { Settings } from '@/core/settings/settings';
import type { CentiCelsius } from '@/core/temperature';

const RANGE_BOUNDS_SEC = { min: 30, max: 600 };

/** Older readings say too little about today's water to base a range or a target on. */
export const READING_MAX_AGE_MS = 48 * HOUR_MS;

export type WaterReading = { waterTemp: CentiCelsius; observedAt: number };

/** When the ends are equal, the range reads "up to". */
export type SuggestedRange = { lowSec: number; highSec: number };

/** T/2 to T minutes for water at T °C, with both ends kept within 0.5 to 10 minutes. */
export function suggestedRange(waterTemp: CentiCelsius): SuggestedRange {
  const secondsAt = (perDegree: number): number =>
    clamp(Math.floor((waterTemp * perDegree) / 100), RANGE_BOUNDS_SEC);
  return { lowSec: secondsAt(30), highSec: secondsAt(60) };
}

export function isFresh(reading: WaterReading, now: number): boolean {
  return now - reading.observedAt <= READING_MAX_AGE_MS;
}

/** The first nature swim waits until the safety rules are acknowledged. */
export function needsSafetyRules(
  activity: Activity,
  settings: Pick<Settings, 'safetyAcknowledgedAt'>,
): boolean {
  return activity === 'nature_swim' && settings.safetyAcknowledgedAt === null;
}
