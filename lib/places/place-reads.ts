import { and, between, desc, eq, gte, inArray, isNotNull, max, sql } from 'drizzle-orm';

import type { Coordinates, SavedPlace } from '@/core/places/place';
import {
  AIR_WINDOW_MS,
  isNearby,
  latestWater,
  usesPlaceWater,
  WATER_SHOWN_MS,
} from '@/core/places/readings';
import type { WaterReading } from '@/core/safety/guidance';
import { ACTIVITIES } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import { db } from '@/db/connection';
import { places } from '@/db/schema/places';
import { sessions } from '@/db/schema/sessions';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { ownSessions } from '@/lib/sessions/session-rows';

/** The water temperature that the user last logged at each place. */
async function readOwnWater(now: number): Promise<Map<string | null, WaterReading>> {
  const rows = await db
    .select({
      placeId: sessions.placeId,
      // SQLite takes a bare column from the row that holds the maximum.
      waterTemp: sql<number>`${sessions.waterTemp}`,
      observedAt: sql<number>`${max(sessions.startedAt)}`,
    })
    .from(sessions)
    .where(
      ownSessions(
        gte(sessions.startedAt, now - WATER_SHOWN_MS),
        isNotNull(sessions.waterTemp),
        inArray(sessions.activity, ACTIVITIES.filter(usesPlaceWater)),
      ),
    )
    .groupBy(sessions.placeId);
  return new Map(rows.map(({ placeId, ...reading }) => [placeId, reading]));
}

/** By name, each with the newer of the user's own reading and the server's. */
export async function readSavedPlaces(id?: string): Promise<SavedPlace[]> {
  const now = Date.now();
  const [rows, ownWater] = await Promise.all([
    db
      .select()
      .from(places)
      .where(and(eq(places.profileId, activeProfileId()), id ? eq(places.id, id) : undefined)),
    readOwnWater(now),
  ]);
  return rows
    .map(({ profileId, sharedWater, ...place }) => ({
      ...place,
      water: latestWater([ownWater.get(place.id), sharedWater], now),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function readPlace(id: string | null | undefined): Promise<SavedPlace | null> {
  const [place] = id ? await readSavedPlaces(id) : [];
  return place ?? null;
}

/** The air temperature last logged near a position, around a time. */
export async function readNearbyAir(
  position: Coordinates,
  time: number,
): Promise<CentiCelsius | null> {
  const rows = await db
    .select({ airTemp: sessions.airTemp, lat: places.lat, lon: places.lon })
    .from(sessions)
    .innerJoin(
      places,
      and(eq(places.profileId, sessions.profileId), eq(places.id, sessions.placeId)),
    )
    .where(
      ownSessions(
        between(sessions.startedAt, time - AIR_WINDOW_MS, time + AIR_WINDOW_MS),
        isNotNull(sessions.airTemp),
      ),
    )
    .orderBy(desc(sessions.startedAt));
  return rows.find((row) => isNearby(position, row))?.airTemp ?? null;
}
