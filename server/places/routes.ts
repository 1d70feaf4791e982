import { and, eq, or, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';

import type { PlacesReply, WaterReply } from '@/core/api/places';
import { PLACE_NAME_MAX_LENGTH } from '@/core/places/place';
import { latSchema, lonSchema } from '@/core/places/place-schema';
import { places } from '@/server/db/schema/places';
import { contains } from '@/server/db/text-search';
import type { Env } from '@/server/http/env';
import { found } from '@/server/http/errors';
import { readId, readQuery } from '@/server/http/input';

import { readingFor, readingsAt } from './water';

const MAX_PLACES = 30;
const MAX_READINGS = 20;

const search = z.object({
  q: z.string().trim().max(PLACE_NAME_MAX_LENGTH).default(''),
  lat: z.coerce.number().pipe(latSchema).optional(),
  lon: z.coerce.number().pipe(lonSchema).optional(),
});

export const placeRoutes = new Hono<Env>();

placeRoutes.get('/places', async (c) => {
  const { db, user } = c.var;
  const { q, lat, lon } = readQuery(c, search);
  // The cosine of the angle between two points on the globe grows as they get nearer.
  const nearest = sql`sind(${lat}) * sind(${places.lat}) + cosd(${lat}) * cosd(${places.lat}) * cosd(${places.lon} - ${lon}) desc`;
  const latest = readingsAt(db, { id: places.id, isPublic: true }, user.id).limit(1).as('latest');
  const rows = await db
    .select()
    .from(places)
    .leftJoinLateral(latest, sql`true`)
    .where(and(eq(places.isPublic, true), contains(places.name, q)))
    .orderBy(lat === undefined || lon === undefined ? places.name : nearest)
    .limit(MAX_PLACES);

  return c.json({
    places: rows.map(({ places: { userId, isPublic, ...place }, latest: reading }) => ({
      ...place,
      latestWater: reading?.authorId ? readingFor(user.id, place.id, reading) : null,
    })),
  } satisfies PlacesReply);
});

placeRoutes.get('/places/:id/water', async (c) => {
  const { db, user } = c.var;
  const isVisible = or(eq(places.isPublic, true), eq(places.userId, user.id));
  const [row] = await db
    .select()
    .from(places)
    .where(and(eq(places.id, readId(c)), isVisible));
  const place = found(row);
  const readings = await readingsAt(db, place, user.id).limit(MAX_READINGS);
  return c.json({
    readings: readings.map((reading) => readingFor(user.id, place.id, reading)),
  } satisfies WaterReply);
});
