import { and, eq, inArray } from 'drizzle-orm';

import type { Change, ChangeResult, SyncReply } from '@/core/api/sync';
import type { SyncRecord } from '@/core/sync/record';
import { RECORD_KINDS, type RecordKind } from '@/core/sync/stamp';
import type { Transaction } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { upsert } from '@/db/upsert';

import { RECORD_STORES } from './record-stores';

type Version = typeof recordVersions.$inferSelect;

const { profileId, kind: kindColumn, id: idColumn } = recordVersions;

/** What a result makes of the phone's version, which may have been edited during the upload. */
function afterResult(version: Version, sentStamp: number, result: ChangeResult): Version {
  const isEdited = version.updatedAt !== sentStamp;
  if (result.status === 'saved') return { ...version, baseUpdatedAt: sentStamp, unsent: isEdited };
  if (isEdited) return version;
  if (result.status === 'refused') return { ...version, refusal: result.error };
  return { ...version, unsent: false };
}

async function applyKind<Kind extends RecordKind>(
  tx: Transaction,
  owner: number,
  kind: Kind,
  sent: Change[],
  reply: SyncReply,
): Promise<void> {
  const results = reply.results.filter((result) => result.kind === kind);
  const pulled = reply.records.filter((record) => record.kind === kind);
  const ids = [...results, ...pulled].map(({ id }) => id);
  if (ids.length === 0) return;

  const known = await tx
    .select()
    .from(recordVersions)
    .where(and(eq(profileId, owner), eq(kindColumn, kind), inArray(idColumn, ids)));
  const versions = new Map(known.map((version) => [version.id, version]));
  const stamps = new Map(sent.filter((c) => c.kind === kind).map((c) => [c.id, c.updatedAt]));
  for (const result of results) {
    const [version, stamp] = [versions.get(result.id), stamps.get(result.id)];
    if (version && stamp !== undefined)
      versions.set(result.id, afterResult(version, stamp, result));
  }

  // An unsent change stays as it is: the server settles the two when it arrives.
  const winners = results.flatMap((result) => ('record' in result ? result.record : []));
  const taken = [...winners, ...pulled].filter(({ id }) => !versions.get(id)?.unsent);
  for (const { id, updatedAt, data } of taken) {
    const state = { deleted: !data, baseUpdatedAt: updatedAt, unsent: false, refusal: null };
    versions.set(id, { profileId: owner, kind, id, updatedAt, ...state });
  }

  const contents = (taken as SyncRecord<Kind>[]).flatMap(({ data }) => (data ? [data] : []));
  const deletedIds = taken.flatMap(({ id, data }) => (data ? [] : id));
  await RECORD_STORES[kind].put(tx, owner, contents);
  await RECORD_STORES[kind].remove(tx, owner, deletedIds);
  await upsert(tx, recordVersions, [profileId, kindColumn, idColumn], [...versions.values()]);
}

/** Stores what the server made of the `sent` changes, and what it had from other phones. */
export async function applyReply(
  tx: Transaction,
  owner: number,
  sent: Change[],
  reply: SyncReply,
): Promise<void> {
  for (const kind of RECORD_KINDS) await applyKind(tx, owner, kind, sent, reply);
}
