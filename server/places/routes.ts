import { and, desc, eq, or, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';

import type { PlacesReply, WaterReply } from '@/core/api/places';
import { PLACE_NAME_MAX_LENGTH } from '@/core/places/place';
import { places } from '@/server/db/schema/places';
import { contains } from '@/server/db/text-search';
import type { Env } from '@/server/http/env';
import { found } from '@/server/http/errors';
import { readId, readQuery } from '@/server/http/input';

import { nearness, positionQuery } from './nearness';
import { readingFor, readingsAt } from './water';

const MAX_PLACES = 30;
const MAX_READINGS = 20;

const search = z.object({
  q: z.string().trim().max(PLACE_NAME_MAX_LENGTH).default(''),
  ...positionQuery.partial().shape,
});

export const placeRoutes = new Hono<Env>();

placeRoutes.get('/places', async (c) => {
  const { db, user } = c.var;
  const { q, lat, lon } = readQuery(c, search);
  const order =
    lat === undefined || lon === undefined ? places.name : desc(nearness({ lat, lon }, places));
  const latest = readingsAt(db, { id: places.id, isPublic: true }, user.id).limit(1).as('latest');
  const rows = await db
    .select()
    .from(places)
    .leftJoinLateral(latest, sql`true`)
    .where(and(eq(places.isPublic, true), contains(places.name, q)))
    .orderBy(order)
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
