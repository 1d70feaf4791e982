import { randomUUID } from 'expo-crypto';

import { todayAt, type LocalDate } from '@/core/calendar';
import { endedOn, settlePlans, type Plan, type PlanTerms } from '@/core/plans/plan';
import { nextStamp } from '@/core/sync/stamp';
import { transact, type Transaction } from '@/db/connection';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { recordChanges } from '@/lib/sync/record-changes';

import { putPlanRows, readPlanRows, removePlanRows } from './plan-rows';

/** Adds or replaces plans as the user's own change, within the caller's transaction. */
async function writePlans(
  tx: Transaction,
  list: readonly Plan[],
  profileId: number,
): Promise<void> {
  await putPlanRows(tx, profileId, list);
  await recordChanges(tx, { profileId, kind: 'plan', ids: list.map(({ id }) => id) });
}

/** Settles what `change` makes of the stored plans, and saves those that differ. */
function changePlans(change: (stored: Plan[]) => Plan[]): Promise<void> {
  const profileId = activeProfileId();
  return transact(async (tx) => {
    const stored = await readPlanRows(profileId, tx);
    const changed = settlePlans(change(stored)).filter((plan) => !stored.includes(plan));
    await writePlans(tx, changed, profileId);
  });
}

function changePlan(id: string, change: (plan: Plan) => Plan): Promise<void> {
  return changePlans((stored) => stored.map((plan) => (plan.id === id ? change(plan) : plan)));
}

/** Starts a plan today, which ends any other of its phase. Gives the new plan's id. */
export async function startPlan(terms: PlanTerms): Promise<string> {
  const [id, now] = [randomUUID(), Date.now()];
  await changePlans((stored) => {
    // Newest even if another phone's clock ran ahead.
    const createdAt = nextStamp(now, Math.max(0, ...stored.map((plan) => plan.createdAt)));
    const record = { id, createdAt, startedAt: todayAt(now), endedAt: null, stayWeeks: [] };
    return [...stored, { ...terms, ...record }];
  });
  return id;
}

export function endPlan(id: string): Promise<void> {
  return changePlan(id, (plan) => endedOn(plan, todayAt(Date.now())));
}

export function chooseToStay(id: string, monday: LocalDate, stay: boolean): Promise<void> {
  return changePlan(id, (plan) => {
    const others = plan.stayWeeks.filter((week) => week !== monday);
    return { ...plan, stayWeeks: stay ? [...others, monday] : others };
  });
}

export async function deletePlan(id: string): Promise<void> {
  const profileId = activeProfileId();
  // A plan that this one displaced must stay ended once it is gone.
  await changePlans((stored) => stored);
  await transact(async (tx) => {
    await removePlanRows(tx, profileId, [id]);
    await recordChanges(tx, { profileId, kind: 'plan', ids: [id], deleted: true });
  });
}
