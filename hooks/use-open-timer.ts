import { needsSafetyRules } from '@/core/safety/guidance';
import type { Activity } from '@/core/sessions/session';
import { currentSettings } from '@/lib/settings/settings';

import { useAppNavigation } from './use-app-navigation';

/** Opens the timer, by way of the safety rules where they are due. */
export function useOpenTimer(): (params: { activity: Activity; planId?: string }) => void {
  const navigation = useAppNavigation();
  return (params) => {
    if (needsSafetyRules(params.activity, currentSettings())) navigation.navigate('Safety', params);
    else navigation.navigate('Timer', params);
  };
}
