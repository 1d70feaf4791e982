import type { WaterReading } from '@/core/safety/guidance';

export const PLACE_NAME_MAX_LENGTH = 60;
export const LAT_BOUNDS = { min: -90, max: 90 } as const;
export const LON_BOUNDS = { min: -180, max: 180 } as const;

/** Degrees north and east. */
export type Coordinates = { lat: number; lon: number };

export type Place = Coordinates & { id: string; name: string; isPublic: boolean };

/** A place with the latest temperature of its water, if one is known. */
export type BathingPlace = Place & { water: WaterReading | null };

/** A place on this phone: the user's own, or someone else's public one that they once chose. */
export type SavedPlace = BathingPlace & { isOwn: boolean };

export function matchesSearch({ name }: Place, query: string): boolean {
  return name.toLowerCase().includes(query.trim().toLowerCase());
}
