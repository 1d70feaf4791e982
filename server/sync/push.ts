import { and, eq, inArray, max } from 'drizzle-orm';

import type { Change, ChangeResult } from '@/core/api/sync';
import { isSameVersion } from '@/core/sync/merge';
import type { SyncRecord } from '@/core/sync/record';
import { RECORD_KINDS } from '@/core/sync/stamp';
import { sha256 } from '@/server/accounts/secrets';
import type { Db } from '@/server/db/database';
import { syncCommits, syncRecords } from '@/server/db/schema/sync';
import { upsertAll } from '@/server/db/upsert-all';

import { changeChecker, type Envelope } from './changes';
import { othersIds, project } from './projections';
import { mergeUpload } from './retries';
import { keyOf, recordOf, type RecordRow } from './rows';

function externalKeyOf(record: SyncRecord): string | null {
  const externalId = record.kind === 'session' && record.data?.externalId;
  return externalId ? sha256(externalId) : null;
}

/** The stored versions of these records, and of any that came from the same watch messages. */
async function readRelated(tx: Db, userId: string, changes: Change[]): Promise<RecordRow[]> {
  const { kind, id, externalKey } = syncRecords;
  const read = (...conditions: Parameters<typeof and>): Promise<RecordRow[]> =>
    tx
      .select()
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), ...conditions));
  const ids = changes.map((change) => change.id);
  const watchKeys = changes.flatMap((change) => externalKeyOf(change) ?? []);
  return [
    ...(await read(inArray(kind, RECORD_KINDS), inArray(id, ids))),
    ...(watchKeys.length > 0 ? await read(inArray(externalKey, watchKeys)) : []),
  ];
}

async function store(tx: Db, userId: string, rows: Omit<RecordRow, 'seq'>[]): Promise<void> {
  if (rows.length === 0) return;
  const [last] = await tx
    .select({ seq: max(syncCommits.lastSeq) })
    .from(syncCommits)
    .where(eq(syncCommits.userId, userId));
  const lastSeq = last?.seq ?? 0;
  const numbered = rows.map((row, index) => ({ ...row, seq: lastSeq + index + 1 }));
  await upsertAll(tx, syncRecords, numbered, {
    target: [syncRecords.userId, syncRecords.kind, syncRecords.id],
  });
  await tx.insert(syncCommits).values({ userId, lastSeq: lastSeq + rows.length });
  await project(tx, userId, numbered.map(recordOf));
}

/** Merges a phone's changes into what is stored. The caller holds the user's lock. */
export async function push(
  tx: Db,
  { userId, tokenHash }: { userId: string; tokenHash: string },
  sent: Envelope[],
  now: number,
): Promise<ChangeResult[]> {
  const check = changeChecker(now);
  const checked = sent.map((envelope) => ({ envelope, change: check(envelope) }));
  const changes = checked.flatMap(({ change }) => ('code' in change ? [] : change));
  const foreign = new Set(await othersIds(tx, userId, changes));
  const related = await readRelated(tx, userId, changes);
  const rows = new Map(related.map((row) => [keyOf(row), row]));
  const firstFromWatch = new Map(related.map((row) => [row.externalKey, row.id]));
  const written = new Map<string, RecordRow>();

  const results = checked.map(({ envelope, change }): ChangeResult => {
    const { kind, id } = envelope;
    if ('code' in change) return { kind, id, status: 'refused', error: change };
    if (foreign.has(id)) return { kind, id, status: 'refused', error: { code: 'not_found' } };

    const incoming = { kind, id, updatedAt: change.updatedAt, data: change.data } as SyncRecord;
    const row = rows.get(keyOf(change));
    const watchKey = row?.externalKey ?? externalKeyOf(incoming);
    const isRepeat = watchKey !== null && (firstFromWatch.get(watchKey) ?? id) !== id;
    const { merged, ...history } = mergeUpload(row, { incoming, envelope, tokenHash });
    const record = isRepeat
      ? { ...incoming, data: null, updatedAt: incoming.updatedAt + 1 }
      : merged;

    if (!row || !isSameVersion(recordOf(row), record)) {
      const data = record.data && JSON.stringify(record.data);
      const externalKey = isRepeat ? null : watchKey;
      const next = { ...record, ...history, userId, data, externalKey, seq: 0 };
      rows.set(keyOf(next), next);
      written.set(keyOf(next), next);
      firstFromWatch.set(externalKey, id);
    }
    const isAsSent = isSameVersion(record, { ...incoming, updatedAt: envelope.updatedAt });
    return isAsSent ? { kind, id, status: 'saved' } : { kind, id, status: 'superseded', record };
  });

  await store(tx, userId, [...written.values()]);
  return results;
}
