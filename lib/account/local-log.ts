import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { RECORD_KINDS } from '@/core/sync/stamp';
import { transact, type Transaction } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { activeProfileId, LOCAL_PROFILE_ID } from '@/lib/profiles/active-profile';
import { readProfile } from '@/lib/profiles/profile-rows';
import { RECORD_STORES } from '@/lib/sync/record-stores';
import { hasVersions } from '@/lib/sync/unsent';

const { profileId, kind, id, deleted, updatedAt } = recordVersions;

const isLocal = (condition?: SQL): SQL | undefined =>
  and(eq(profileId, LOCAL_PROFILE_ID), condition);

/** Whether sessions, plans or places were saved on this phone with no account. */
export function hasLocalLog(): Promise<boolean> {
  return hasVersions(isLocal(and(ne(kind, 'settings'), eq(deleted, false))));
}

/** A watch gives a session the same id in every profile. The account's version stands. */
async function dropWhatAccountHas(tx: Transaction, owner: number): Promise<void> {
  for (const each of RECORD_KINDS) {
    const ofKind = eq(kind, each);
    const known = tx
      .select({ id })
      .from(recordVersions)
      .where(and(eq(profileId, owner), ofKind));
    const isDropped = isLocal(each === 'settings' ? ofKind : and(ofKind, inArray(id, known)));
    const dropped = await tx.delete(recordVersions).where(isDropped).returning({ id });
    const ids = dropped.map((version) => version.id);
    await RECORD_STORES[each].remove(tx, LOCAL_PROFILE_ID, ids);
  }
}

/** Gives the signed-in account everything that was saved with no account. */
export function joinLocalLog(): Promise<void> {
  const owner = activeProfileId();
  return transact(async (tx) => {
    const profile = await readProfile(owner, tx);
    if (!profile?.userId) return;
    await dropWhatAccountHas(tx, owner);
    await tx
      .update(recordVersions)
      .set({ updatedAt: sql`${updatedAt} + ${profile.clockSkewMs}` })
      .where(isLocal());
    // Asked of the schema, so that no feature's table can be left behind.
    const tables = await tx.values<[string]>(sql`
      select t.name from sqlite_master t, pragma_table_info(t.name) c
      where t.type = 'table' and c.name = ${profileId.name}`);
    await tx.run(sql`pragma defer_foreign_keys = on`);
    for (const [table] of tables) {
      await tx.run(sql`update or ignore ${sql.identifier(table)}
        set profile_id = ${owner} where profile_id = ${LOCAL_PROFILE_ID}`);
    }
  });
}
