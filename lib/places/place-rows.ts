import { and, eq, inArray } from 'drizzle-orm';

import type { Place } from '@/core/places/place';
import { db, type Transaction } from '@/db/connection';
import { places } from '@/db/schema/places';
import { inBatches, upsert } from '@/db/upsert';

/** The user's own places. Other people's are left out, since they are not the user's to sync. */
export async function readPlaceRows(
  owner: number,
  from: Transaction | typeof db = db,
): Promise<Place[]> {
  const rows = await from
    .select()
    .from(places)
    .where(and(eq(places.profileId, owner), eq(places.isOwn, true)));
  return rows.map(({ profileId, isOwn, sharedWater, ...place }) => place);
}

/** Stores the user's own places without stamping them, as when they come from the server. */
export function putPlaceRows(
  tx: Transaction,
  owner: number,
  list: readonly Place[],
): Promise<void> {
  const rows = list.map((place) => ({ ...place, profileId: owner, isOwn: true }));
  return upsert(tx, places, [places.profileId, places.id], rows);
}

export async function removePlaceRows(
  tx: Transaction,
  owner: number,
  ids: readonly string[],
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await tx.delete(places).where(and(eq(places.profileId, owner), inArray(places.id, batch)));
  }
}
