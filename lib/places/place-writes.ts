import { and, eq } from 'drizzle-orm';

import type { BathingPlace, Place, SavedPlace } from '@/core/places/place';
import type { WaterReading } from '@/core/safety/guidance';
import { transact } from '@/db/connection';
import { places } from '@/db/schema/places';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { recordChanges } from '@/lib/sync/record-changes';

import { putPlaceRows, removePlaceRows } from './place-rows';

/** Adds or replaces one of the user's own places. */
export function savePlace(place: Place): Promise<void> {
  const profileId = activeProfileId();
  return transact(async (tx) => {
    await putPlaceRows(tx, profileId, [place]);
    await recordChanges(tx, { profileId, kind: 'place', ids: [place.id] });
  });
}

/** Someone else's place is only forgotten, which is nothing to sync. Sessions stay as they are. */
export function removePlace({ id, isOwn }: Pick<SavedPlace, 'id' | 'isOwn'>): Promise<void> {
  const profileId = activeProfileId();
  return transact(async (tx) => {
    await removePlaceRows(tx, profileId, [id]);
    if (isOwn) await recordChanges(tx, { profileId, kind: 'place', ids: [id], deleted: true });
  });
}

/** Keeps a public place for use offline. One of the user's own is left as it is. */
export async function rememberPlace({ id, name, lat, lon, water }: BathingPlace): Promise<void> {
  const details = { name, lat, lon, sharedWater: water };
  const row = { ...details, id, profileId: activeProfileId(), isPublic: true, isOwn: false };
  await transact((tx) =>
    tx
      .insert(places)
      .values(row)
      .onConflictDoUpdate({
        target: [places.profileId, places.id],
        set: details,
        setWhere: eq(places.isOwn, false),
      })
      .run(),
  );
}

export async function saveSharedWater(
  profileId: number,
  id: string,
  sharedWater: WaterReading | null,
): Promise<void> {
  await transact((tx) =>
    tx
      .update(places)
      .set({ sharedWater })
      .where(and(eq(places.profileId, profileId), eq(places.id, id)))
      .run(),
  );
}
