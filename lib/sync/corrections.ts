import { and, eq, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { recordVersions } from '@/db/schema/record-versions';

const { profileId, unsent, updatedAt, baseUpdatedAt } = recordVersions;

/** Moves a profile's clock, and with it the stamps that it gave to changes not yet sent. */
export async function correctClock(tx: Transaction, owner: number, byMs: number): Promise<void> {
  await tx
    .update(profiles)
    .set({ clockSkewMs: sql`${profiles.clockSkewMs} + ${byMs}` })
    .where(eq(profiles.id, owner));
  await tx
    .update(recordVersions)
    .set({ updatedAt: sql`max(${updatedAt} + ${byMs}, coalesce(${baseUpdatedAt}, 0) + 1)` })
    // A version that is only being uploaded again has its stamp from the server.
    .where(and(eq(profileId, owner), eq(unsent, true), sql`${updatedAt} is not ${baseUpdatedAt}`));
}

/** For a server that has lost what it was sent. */
export async function uploadAgain(tx: Transaction, owner: number): Promise<void> {
  await tx.update(recordVersions).set({ unsent: true, refusal: null }).where(eq(profileId, owner));
}
