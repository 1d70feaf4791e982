import { useLayoutEffect, type ReactElement } from 'react';

import { RunningTimer } from '@/components/timer/running-timer';
import { TimerSetup } from '@/components/timer/timer-setup';
import { useFollowedRun } from '@/hooks/timer/use-followed-run';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function TimerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const run = useFollowedRun();
  const headerShown = run === null;

  useLayoutEffect(() => navigation.setOptions({ headerShown }), [navigation, headerShown]);

  return run ? <RunningTimer run={run} /> : <TimerSetup />;
}
