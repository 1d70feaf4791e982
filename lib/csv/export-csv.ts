import { and, eq, inArray } from 'drizzle-orm';

import { todayAt } from '@/core/calendar';
import { HEADER_LINE, writeLines } from '@/core/csv/write-table';
import { db } from '@/db/connection';
import { places } from '@/db/schema/places';
import { sessions } from '@/db/schema/sessions';
import { shareFile } from '@/lib/files/share-file';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { sessionColumns } from '@/lib/sessions/session-rows';

import { inSlices, type OnProgress } from './in-slices';

async function linesOf(owner: number, ids: string[]): Promise<string> {
  const rows = await db
    .select({ ...sessionColumns, placeName: places.name })
    .from(sessions)
    .leftJoin(
      places,
      and(eq(places.profileId, sessions.profileId), eq(places.id, sessions.placeId)),
    )
    .where(and(eq(sessions.profileId, owner), inArray(sessions.id, ids)));
  return writeLines(rows.sort((a, b) => a.startedAt - b.startedAt));
}

/** Hands over the whole log, oldest first. An empty log gives the header, to use as a template. */
export async function exportCsv(onProgress: OnProgress): Promise<void> {
  const owner = activeProfileId();
  // Whole rows are read a slice at a time, so that the screen answers in between.
  const log = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.profileId, owner))
    .orderBy(sessions.startedAt);

  let text = HEADER_LINE;
  const write = async (slice: typeof log): Promise<void> => {
    text += await linesOf(
      owner,
      slice.map(({ id }) => id),
    );
  };
  await inSlices(log, write, onProgress);
  await shareFile({ name: `rime-${todayAt(Date.now())}.csv`, mimeType: 'text/csv', text });
}
