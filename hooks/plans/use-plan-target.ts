import { targetAt } from '@/core/plans/target';
import type { CentiCelsius } from '@/core/temperature';
import { targetReason } from '@/lib/plans/target-reason';

import { usePlan } from './use-plan-states';

/** Today's target in this water, and why. `undefined` while loading, `null` with no active plan. */
export function usePlanTarget(
  planId: string | undefined,
  waterTemp: CentiCelsius | null,
): { targetSec: number; reason: string } | null | undefined {
  const state = usePlan(planId);
  if (state === undefined) return undefined;
  if (state?.status !== 'active') return null;
  return {
    targetSec: targetAt(state.plan, state.week.level, waterTemp).targetSec,
    reason: targetReason(state, waterTemp),
  };
}
