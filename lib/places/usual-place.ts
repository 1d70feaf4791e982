import type { SavedPlace } from '@/core/places/place';
import { freshWater, usesPlaceWater } from '@/core/places/readings';
import type { WaterReading } from '@/core/safety/guidance';
import { hasPhase, type Activity } from '@/core/sessions/session';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { readRecentWater } from '@/lib/sessions/session-reads';
import { deviceValue } from '@/lib/storage/device-value';

import { readPlace } from './place-reads';

/** The id of the place last chosen in the timer, for each profile and activity. */
const usualPlaces = deviceValue<Record<string, string | undefined>>('usualPlaces', {});

const keyFor = (activity: Activity): string => `${activeProfileId()}:${activity}`;

export function usualPlaceId(activity: Activity): string | undefined {
  return usualPlaces.get()[keyFor(activity)];
}

export function chooseUsualPlace(activity: Activity, id: string | undefined): Promise<void> {
  return usualPlaces.set({ ...usualPlaces.get(), [keyFor(activity)]: id });
}

export type Conditions = { place: SavedPlace | null; water: WaterReading | null };

/** A place and the fresh reading to go by there. Another place's water never stands in for its own. */
export async function readConditions(
  activity: Activity,
  placeId: string | undefined,
): Promise<Conditions> {
  const now = Date.now();
  const place = await readPlace(placeId);
  if (place && usesPlaceWater(activity)) return { place, water: freshWater(place, now) };
  return { place, water: hasPhase(activity, 'cold') ? await readRecentWater(activity, now) : null };
}
