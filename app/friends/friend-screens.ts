import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { FriendsTabRoutes, FriendFormRoutes } from '@/lib/friends/friend-routes';

const component = onDemand(async () => () => null);

export const friendsTabScreens: ScreenTable<FriendsTabRoutes> = {
  Friends: { path: 'friends', title: 'common.appName', component },
};

export const friendFormScreens: ScreenTable<FriendFormRoutes> = {
  NewChallenge: { path: 'challenges/new', title: 'common.appName', component },
};
