import { MAX_BODY_BYTES } from '@/core/api/errors';
import { MAX_BATCH, type Change } from '@/core/api/sync';
import { RECORD_KINDS } from '@/core/sync/stamp';
import type { Transaction } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';

import { RECORD_STORES } from './record-stores';
import { waitingOf } from './unsent';

/** A UTF-16 unit is at most three bytes of UTF-8. The rest is room for the request's other fields. */
const MAX_CHARACTERS = MAX_BODY_BYTES / 3 - 2_000;

function withinBodyLimit(changes: Change[]): Change[] {
  let characters = 0;
  return changes.filter((change) => (characters += JSON.stringify(change).length) < MAX_CHARACTERS);
}

/** As many waiting changes as one request can carry. */
export async function readOutgoing(tx: Transaction, owner: number): Promise<Change[]> {
  const versions = await tx
    .select()
    .from(recordVersions)
    .where(waitingOf(owner))
    // The index's order, which also puts places before the sessions that name them.
    .orderBy(recordVersions.kind)
    .limit(MAX_BATCH);

  const changes: Change[] = [];
  for (const kind of [...RECORD_KINDS].sort()) {
    const ofKind = versions.filter((version) => version.kind === kind);
    if (ofKind.length === 0) continue;
    const ids = ofKind.map(({ id }) => id);
    const contents = await RECORD_STORES[kind].read(tx, owner, ids);
    for (const { id, updatedAt, baseUpdatedAt } of ofKind) {
      const data = contents.get(id) ?? null;
      changes.push({ kind, id, updatedAt, baseUpdatedAt, profileId: owner, data } as Change);
    }
  }
  return withinBodyLimit(changes);
}
