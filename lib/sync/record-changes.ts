import { and, eq, inArray } from 'drizzle-orm';

import { nextStamp, type RecordKind } from '@/core/sync/stamp';
import type { Transaction } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { recordVersions } from '@/db/schema/record-versions';
import { inBatches, upsert } from '@/db/upsert';

type Change = { profileId: number; kind: RecordKind; ids: readonly string[]; deleted?: boolean };

/** Stamps records that the user changed. Call it in the transaction that changes them. */
export async function recordChanges(tx: Transaction, change: Change): Promise<void> {
  const { profileId, kind, deleted = false } = change;
  const profile = await tx.select().from(profiles).where(eq(profiles.id, profileId)).get();
  const now = Date.now() + (profile?.clockSkewMs ?? 0);
  const table = recordVersions;

  for (const ids of inBatches(change.ids)) {
    const known = await tx
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(and(eq(table.profileId, profileId), eq(table.kind, kind), inArray(table.id, ids)));
    const stamps = new Map(known.map(({ id, updatedAt }) => [id, updatedAt]));
    await upsert(
      tx,
      table,
      [table.profileId, table.kind, table.id],
      ids.map((id) => ({
        profileId,
        kind,
        id,
        deleted,
        unsent: true,
        refusal: null,
        updatedAt: nextStamp(now, stamps.get(id)),
      })),
    );
  }
}
