import { createElement } from 'react';

import { accountScreens } from '@/app/account/account-screens';
import { eventFormScreens, eventScreens } from '@/app/events/event-screens';
import { friendFormScreens, friendsTabScreens } from '@/app/friends/friend-screens';
import { groupFormScreens, groupScreens } from '@/app/groups/group-screens';
import { historyScreens, shareScreens, statsTabScreens } from '@/app/logbook/logbook-screens';
import { placeScreens } from '@/app/places/place-screens';
import { planFormScreens, plansTabScreens } from '@/app/plans/plan-screens';
import { TodayScreen } from '@/app/today/today-screen';
import { SettingsButton } from '@/components/today/settings-button';
import type { IconName } from '@/components/ui/icon';
import { onDemand } from '@/components/ui/on-demand';
import type { RootRoutes, TabRoutes, TodayTabRoutes } from '@/lib/navigation/routes';

import type { ScreenEntry, ScreenTable } from './screen-table';

type Tab = { title: ScreenEntry['title']; icon: IconName; screens: ScreenTable };

const todayTabScreens: ScreenTable<TodayTabRoutes> = {
  Today: {
    path: '',
    title: 'common.tabs.today',
    component: TodayScreen,
    options: { headerRight: () => createElement(SettingsButton) },
  },
  Settings: {
    path: 'settings',
    title: 'settings.title',
    component: onDemand(
      async () => (await import('@/app/settings/settings-screen')).SettingsScreen,
    ),
  },
  ...historyScreens,
};

/** Browsing keeps the tab bar: each tab is a stack of these. */
export const TABS: Record<keyof TabRoutes, Tab> = {
  TodayTab: { title: 'common.tabs.today', icon: 'snowflake', screens: todayTabScreens },
  PlansTab: { title: 'common.tabs.plans', icon: 'stairs-up', screens: plansTabScreens },
  StatsTab: { title: 'common.tabs.stats', icon: 'chart-box-outline', screens: statsTabScreens },
  FriendsTab: {
    title: 'common.tabs.friends',
    icon: 'account-multiple-outline',
    screens: { ...friendsTabScreens, ...groupScreens, ...eventScreens },
  },
};

/** Forms, pickers and the timer cover the tab bar. */
export const ROOT_SCREENS: ScreenTable<Omit<RootRoutes, 'Tabs'>> = {
  Timer: {
    path: 'timer',
    title: 'today.timer',
    component: onDemand(async () => (await import('@/app/timer/timer-screen')).TimerScreen),
  },
  Log: {
    path: 'log',
    title: 'sessions.logTitle',
    parse: { durationSec: Number, waterTemp: Number },
    component: onDemand(async () => (await import('@/app/sessions/log-screen')).LogScreen),
  },
  Safety: {
    path: 'safety',
    title: 'safety.title',
    component: onDemand(async () => (await import('@/app/safety/safety-screen')).SafetyScreen),
  },
  ...planFormScreens,
  ...accountScreens,
  ...shareScreens,
  ...placeScreens,
  ...friendFormScreens,
  ...groupFormScreens,
  ...eventFormScreens,
};
