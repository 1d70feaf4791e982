import { z } from 'zod';

import type { Bounds } from '@/core/numbers';

import { LAT_BOUNDS, LON_BOUNDS, PLACE_NAME_MAX_LENGTH, type Place } from './place';

function degreesWithin({ min, max }: Bounds, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

const placeNameSchema = z
  .string('places.errors.name')
  .trim()
  .min(1, 'places.errors.name')
  .max(PLACE_NAME_MAX_LENGTH, 'places.errors.nameLength');

export const latSchema = degreesWithin(LAT_BOUNDS, 'places.errors.lat');
export const lonSchema = degreesWithin(LON_BOUNDS, 'places.errors.lon');

/** What a place must be, whether it is added on this phone or synced. */
export const placeSchema: z.ZodType<Place> = z.object({
  id: z.uuid(),
  name: placeNameSchema,
  lat: latSchema,
  lon: lonSchema,
  isPublic: z.boolean(),
});
