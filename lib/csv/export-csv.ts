import { and, eq } from 'drizzle-orm';

import { todayAt } from '@/core/calendar';
import { HEADER_LINE, writeLines } from '@/core/csv/write-table';
import { db } from '@/db/connection';
import { places } from '@/db/schema/places';
import { sessions } from '@/db/schema/sessions';
import { shareFile } from '@/lib/files/share-file';
import { ownSessions, sessionColumns } from '@/lib/sessions/session-rows';

import { inSlices, nextTurn, type OnProgress } from './in-slices';

/** Hands over the whole log, oldest first. An empty log gives the header, to use as a template. */
export async function exportCsv(onProgress: OnProgress): Promise<void> {
  const log = await db
    .select({ ...sessionColumns, placeName: places.name })
    .from(sessions)
    .leftJoin(
      places,
      and(eq(places.profileId, sessions.profileId), eq(places.id, sessions.placeId)),
    )
    .where(ownSessions())
    .orderBy(sessions.startedAt);

  let text = HEADER_LINE;
  const write = async (slice: typeof log): Promise<void> => {
    text += writeLines(slice);
    await nextTurn();
  };
  await inSlices(log, write, onProgress);
  await shareFile({ name: `rime-${todayAt(Date.now())}.csv`, mimeType: 'text/csv', text });
}
