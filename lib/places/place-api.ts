import type { PlacesReply, WaterReading as ServedReading, WaterReply } from '@/core/api/places';
import { roughPosition } from '@/core/places/distance';
import type { BathingPlace, Coordinates } from '@/core/places/place';
import { latestWater } from '@/core/places/readings';
import type { WaterReading } from '@/core/safety/guidance';
import { callApi } from '@/lib/api/call-api';
import { activeProfileId } from '@/lib/profiles/active-profile';

import { saveSharedWater } from './place-writes';

/** The user's own readings are taken from the log instead, where an edit shows at once. */
function sharedWater(readings: readonly (ServedReading | null)[]): WaterReading | null {
  const shared = readings.map((reading) =>
    reading?.source === 'community'
      ? { waterTemp: reading.temp, observedAt: reading.observedAt }
      : null,
  );
  return latestWater(shared, Date.now());
}

export async function searchPlaces(q: string, near: Coordinates | null): Promise<BathingPlace[]> {
  const query = { q: q || null, ...(near && roughPosition(near)) };
  const { places } = await callApi<PlacesReply>('GET', '/places', { query });
  return places.map(({ latestWater: reading, ...place }) => ({
    ...place,
    isPublic: true,
    water: sharedWater([reading]),
  }));
}

/** Brings a saved place's reading up to date. If the server gives none, the last one stays. */
export async function refreshWater(id: string): Promise<void> {
  const profileId = activeProfileId();
  const reply = await callApi<WaterReply>('GET', `/places/${id}/water`).catch(() => null);
  if (reply) await saveSharedWater(profileId, id, sharedWater(reply.readings));
}
