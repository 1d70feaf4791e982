export const PLACE_NAME_MAX_LENGTH = 60;
export const LAT_BOUNDS = { min: -90, max: 90 } as const;
export const LON_BOUNDS = { min: -180, max: 180 } as const;

/** Degrees north and east. */
export type Coordinates = { lat: number; lon: number };

export type Place = Coordinates & { id: string; name: string; isPublic: boolean };
