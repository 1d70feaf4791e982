import { HOUR_MS } from '@/core/calendar';
import { isFresh, type WaterReading } from '@/core/safety/guidance';
import { hasPhase, type Activity } from '@/core/sessions/session';

import { distanceKm, nearestFirst } from './distance';
import type { BathingPlace, Coordinates } from './place';

const NEARBY_KM = 10;

/** An older water temperature is not shown at all. */
export const WATER_SHOWN_MS = 30 * 24 * HOUR_MS;

/** How far from a session's start an air temperature may have been logged to prefill it. */
export const AIR_WINDOW_MS = 3 * HOUR_MS;

export function isNearby(from: Coordinates, to: Coordinates): boolean {
  return distanceKm(from, to) <= NEARBY_KM;
}

/** A shower's water comes from the tap, wherever it is taken. */
export function usesPlaceWater(activity: Activity): boolean {
  return hasPhase(activity, 'cold') && activity !== 'cold_shower';
}

/** The newest of some readings, if it is recent enough to show. */
export function latestWater(
  readings: readonly (WaterReading | null | undefined)[],
  now: number,
): WaterReading | null {
  const shown = readings.flatMap((reading) =>
    reading && now - reading.observedAt <= WATER_SHOWN_MS ? [reading] : [],
  );
  return shown.sort((a, b) => b.observedAt - a.observedAt)[0] ?? null;
}

/** A place's reading, if a range or a target may go by it. */
export function freshWater({ water }: BathingPlace, now: number): WaterReading | null {
  return water && isFresh(water, now) ? water : null;
}

/** The closest nearby place that has a fresh reading. */
export function nearestWithWater<Item extends BathingPlace>(
  places: readonly Item[],
  position: Coordinates,
  now: number,
): Item | undefined {
  return nearestFirst(places, position).find(
    (place) => isNearby(position, place) && freshWater(place, now),
  );
}
