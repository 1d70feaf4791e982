import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/lib/navigation/routes';

export type AppNavigation = NativeStackNavigationProp<Routes>;

/** Every screen stands in a stack, so it can also `replace`, `popTo` and set header options. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever covers the tabs, and shows Today. */
export function returnToToday(navigation: AppNavigation): void {
  navigation.popTo('Tabs', { screen: 'TodayTab', params: { screen: 'Today', pop: true } });
}
