import { and, eq, inArray } from 'drizzle-orm';

import type { Plan } from '@/core/plans/plan';
import { db, type Transaction } from '@/db/connection';
import { plans } from '@/db/schema/plans';
import { inBatches, upsert } from '@/db/upsert';

/** Plans as they are stored, before `settlePlans`. */
export async function readPlanRows(
  owner: number,
  from: Transaction | typeof db = db,
): Promise<Plan[]> {
  const rows = await from.select().from(plans).where(eq(plans.profileId, owner));
  return rows.map(({ profileId, terms, ...record }) => ({ ...terms, ...record }));
}

/** Stores rows without stamping them, as when they come from the server. */
export function putPlanRows(tx: Transaction, owner: number, list: readonly Plan[]): Promise<void> {
  const rows = list.map(({ id, createdAt, startedAt, endedAt, stayWeeks, ...terms }) => ({
    profileId: owner,
    id,
    createdAt,
    startedAt,
    endedAt,
    stayWeeks,
    terms,
  }));
  return upsert(tx, plans, [plans.profileId, plans.id], rows);
}

export async function removePlanRows(
  tx: Transaction,
  owner: number,
  ids: readonly string[],
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await tx.delete(plans).where(and(eq(plans.profileId, owner), inArray(plans.id, batch)));
  }
}
