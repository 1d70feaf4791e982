import { and, eq } from 'drizzle-orm';

import type { MeetingPlace } from '@/core/places/meeting-place';
import type { Db } from '@/server/db/database';
import { places } from '@/server/db/schema/places';
import { ApiError } from '@/server/http/errors';

export async function publicPlace(db: Db, id: string): Promise<MeetingPlace | undefined> {
  const [place] = await db
    .select({ id: places.id, name: places.name, lat: places.lat, lon: places.lon })
    .from(places)
    .where(and(eq(places.id, id), eq(places.isPublic, true)));
  return place;
}

/** The copy to store. An edit may keep the one it has, though its place is no longer public. */
export async function meetingPlace(
  db: Db,
  id: string,
  current?: MeetingPlace | null,
): Promise<MeetingPlace> {
  const place = (await publicPlace(db, id)) ?? (current?.id === id ? current : undefined);
  if (!place) throw new ApiError(404, 'place_not_public');
  return place;
}
