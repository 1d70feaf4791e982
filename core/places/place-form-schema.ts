import { z } from 'zod';

import { parseDecimal } from '@/core/numbers';

import type { Coordinates, Place } from './place';
import { placeSchema } from './place-schema';

/** A place as it is typed. */
export type PlaceFields = Omit<Place, keyof Coordinates> & Record<keyof Coordinates, string>;

/** Five decimals are about a metre. */
export function coordinateTexts({ lat, lon }: Coordinates): Record<keyof Coordinates, string> {
  return { lat: lat.toFixed(5), lon: lon.toFixed(5) };
}

/** Reads `59.9075, 10.7531`, as a map app copies a point. With commas alone it would be ambiguous. */
export function splitCoordinates(text: string): Record<keyof Coordinates, string> | null {
  const [, lat, lon] = /^\s*([-−]?\d+\.\d+)[,;\s]+([-−]?\d+\.\d+)\s*$/.exec(text) ?? [];
  return lat && lon ? { lat, lon } : null;
}

export const placeFormSchema: z.ZodType<Place, PlaceFields> = z
  .custom<PlaceFields>()
  .transform((fields): unknown => ({
    ...fields,
    lat: parseDecimal(fields.lat),
    lon: parseDecimal(fields.lon),
  }))
  .pipe(placeSchema);
