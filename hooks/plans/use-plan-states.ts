import { useCallback } from 'react';

import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import {
  readCurrentStates,
  readEarlierStates,
  readPlanState,
  type PlanState,
} from '@/lib/plans/plan-reads';

/** Each is `undefined` until it has been read. */
export function useCurrentPlans(): PlanState[] | undefined {
  const today = useToday();
  return useLiveRead(useCallback(() => readCurrentStates(today), [today]));
}

export function useEarlierPlans(): PlanState[] | undefined {
  const today = useToday();
  return useLiveRead(useCallback(() => readEarlierStates(today), [today]));
}

export function usePlan(id: string | undefined): PlanState | null | undefined {
  const today = useToday();
  return useLiveRead(useCallback(async () => (id ? readPlanState(id, today) : null), [id, today]));
}
