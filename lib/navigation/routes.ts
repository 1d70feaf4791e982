import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Activity } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import type { AccountRoutes } from '@/lib/account/account-routes';
import type { EventFormRoutes, EventRoutes } from '@/lib/events/event-routes';
import type { FriendFormRoutes, FriendsTabRoutes } from '@/lib/friends/friend-routes';
import type { GroupFormRoutes, GroupRoutes } from '@/lib/groups/group-routes';
import type { HistoryRoutes, ShareRoutes, StatsTabRoutes } from '@/lib/logbook/logbook-routes';
import type { PlaceRoutes } from '@/lib/places/place-routes';
import type { PlanFormRoutes, PlansTabRoutes } from '@/lib/plans/plan-routes';

export type TodayTabRoutes = HistoryRoutes & { Today: undefined; Settings: undefined };

export type SocialRoutes = FriendsTabRoutes & GroupRoutes & EventRoutes;

export type TabRoutes = {
  TodayTab: NavigatorScreenParams<TodayTabRoutes> | undefined;
  PlansTab: NavigatorScreenParams<PlansTabRoutes> | undefined;
  StatsTab: NavigatorScreenParams<StatsTabRoutes> | undefined;
  FriendsTab: NavigatorScreenParams<SocialRoutes> | undefined;
};

type FeatureFormRoutes = PlanFormRoutes &
  AccountRoutes &
  ShareRoutes &
  PlaceRoutes &
  FriendFormRoutes &
  GroupFormRoutes &
  EventFormRoutes;

/** Forms, pickers and the running timer. They cover the tab bar. */
export type RootRoutes = FeatureFormRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `planId`, the target is that plan's and follows the water temperature. */
  Timer: { activity?: Activity; planId?: string } | undefined;
  /** Edits the session `id`, saves the finished `run`, or logs a new session from the other values. */
  Log:
    | {
        id?: string;
        run?: string;
        activity?: Activity;
        durationSec?: number;
        waterTemp?: CentiCelsius;
      }
    | undefined;
  /** With an activity, the timer opens once the rules are acknowledged. */
  Safety: { activity?: Activity; planId?: string } | undefined;
};

export type Routes = RootRoutes &
  TabRoutes &
  TodayTabRoutes &
  PlansTabRoutes &
  StatsTabRoutes &
  SocialRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
