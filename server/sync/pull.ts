import { and, desc, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { MAX_BATCH, type SyncReply } from '@/core/api/sync';
import type { Db } from '@/server/db/database';
import { syncCommits, syncRecords } from '@/server/db/schema/sync';

import { recordOf } from './rows';

/** A cursor is the last commit that the phone has heard of, and how far it has read. */
const cursorParts = z.tuple([z.uuid(), z.coerce.number<string>().int().min(0)]);
const BEGINNING = '0';

/** The sequence number to read on from, or `null` if this database never gave out the cursor. */
export async function positionOf(
  tx: Db,
  userId: string,
  cursor: string | null,
): Promise<number | null> {
  if (cursor === null || cursor === BEGINNING) return 0;
  const { data } = cursorParts.safeParse(cursor.split('_'));
  if (!data) return null;
  const [commitId, seq] = data;
  const known = await tx.$count(
    syncCommits,
    and(eq(syncCommits.id, commitId), eq(syncCommits.userId, userId)),
  );
  return known > 0 ? seq : null;
}

export async function pull(
  tx: Db,
  userId: string,
  after: number,
): Promise<Pick<SyncReply, 'records' | 'cursor' | 'hasMore'>> {
  const [commit] = await tx
    .select()
    .from(syncCommits)
    .where(eq(syncCommits.userId, userId))
    .orderBy(desc(syncCommits.lastSeq))
    .limit(1);
  if (!commit) return { records: [], cursor: BEGINNING, hasMore: false };

  const rows = await tx
    .select()
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), gt(syncRecords.seq, after)))
    .orderBy(syncRecords.seq)
    .limit(MAX_BATCH);
  const reached = rows.at(-1)?.seq ?? commit.lastSeq;
  return {
    records: rows.map(recordOf),
    cursor: `${commit.id}_${reached}`,
    hasMore: reached < commit.lastSeq,
  };
}
