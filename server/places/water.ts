import { and, desc, eq, isNotNull, ne, or, sql, type SQLWrapper } from 'drizzle-orm';

import type { WaterReading } from '@/core/api/places';
import { HOUR_MS } from '@/core/calendar';
import type { Db } from '@/server/db/database';
import { sessions } from '@/server/db/schema/sessions';

type ReadingRow = { temp: number; startedAt: number; authorId: string };

/** The readings that a user may see at a place that is public or their own, newest first. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder type
export function readingsAt(
  db: Db,
  place: { id: SQLWrapper | string; isPublic: boolean },
  userId: string,
) {
  const isShared = and(
    eq(sessions.activity, 'nature_swim'),
    ne(sessions.visibility, 'private'),
    ne(sessions.source, 'import'),
  );
  return db
    .select({
      temp: sql<number>`${sessions.waterTemp}`.as('temp'),
      startedAt: sessions.startedAt,
      authorId: sessions.userId,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.placeId, place.id),
        isNotNull(sessions.waterTemp),
        or(eq(sessions.userId, userId), place.isPublic ? isShared : undefined),
      ),
    )
    .orderBy(desc(sessions.startedAt));
}

/** Someone else's reading has no author, and its time is rounded down to the hour. */
export function readingFor(
  userId: string,
  placeId: string,
  { temp, startedAt, authorId }: ReadingRow,
): WaterReading {
  return authorId === userId
    ? { placeId, temp, observedAt: startedAt, source: 'own' }
    : { placeId, temp, observedAt: startedAt - (startedAt % HOUR_MS), source: 'community' };
}
