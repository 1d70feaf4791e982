import { useCallback } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { isPro } from '@/lib/billing/subscription';

/** Gives a function that runs an action for a subscriber, and opens the Paywall for anyone else. */
export function useSubscriberGate(): (action: () => unknown) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (action) => void (isPro() ? action() : navigation.navigate('Subscribe')),
    [navigation],
  );
}
