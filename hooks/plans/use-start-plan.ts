import { useCallback, useEffect, useRef, useState } from 'react';

import type { PlanTerms } from '@/core/plans/plan';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/lib/notices/notices';
import { startPlan } from '@/lib/plans/plan-writes';
import { currentSettings } from '@/lib/settings/settings';

const hasAcknowledged = (): boolean => currentSettings().safetyAcknowledgedAt !== null;

/** Starts a plan and shows it. The safety rules come first, and the plan starts on the way back. */
export function useStartPlan(onSaved: () => void): {
  start: (terms: PlanTerms) => void;
  isStarting: boolean;
} {
  const navigation = useAppNavigation();
  const waiting = useRef<PlanTerms | null>(null);
  const [isStarting, setStarting] = useState(false);

  const save = useCallback(
    async (terms: PlanTerms): Promise<void> => {
      setStarting(true);
      const saved = await attempt(async () => {
        const params = { show: await startPlan(terms) };
        onSaved();
        navigation.popTo('Tabs', {
          screen: 'PlansTab',
          params: { screen: 'Plans', params, pop: true },
        });
      });
      if (!saved) setStarting(false);
    },
    [navigation, onSaved],
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (waiting.current && hasAcknowledged()) void save(waiting.current);
        waiting.current = null;
      }),
    [navigation, save],
  );

  function start(terms: PlanTerms): void {
    if (hasAcknowledged()) return void save(terms);
    waiting.current = terms;
    navigation.navigate('Safety');
  }

  return { start, isStarting };
}
