import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import type { Coordinates } from '@/core/places/place';
import { latSchema, lonSchema } from '@/core/places/place-schema';

const KM_PER_DEGREE = 111.195;

type Columns = Record<keyof Coordinates, SQLWrapper>;

export const positionQuery = z.object({
  lat: z.coerce.number().pipe(latSchema),
  lon: z.coerce.number().pipe(lonSchema),
});

/** The cosine of the angle between two points on the globe, which grows as they get nearer. */
export function nearness({ lat, lon }: Coordinates, to: Columns): SQL {
  return sql`sind(${lat}) * sind(${to.lat}) + cosd(${lat}) * cosd(${to.lat}) * cosd(${to.lon} - ${lon})`;
}

export function withinKm(km: number, from: Coordinates, to: Columns): SQL {
  return sql`${nearness(from, to)} >= cosd(${km / KM_PER_DEGREE})`;
}
