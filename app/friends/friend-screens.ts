import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { FriendsTabRoutes, FriendFormRoutes } from '@/lib/friends/friend-routes';

export const friendsTabScreens: ScreenTable<FriendsTabRoutes> = {
  Friends: {
    path: 'friends',
    title: 'friends.title',
    component: onDemand(async () => (await import('./friends-screen')).FriendsScreen),
  },
  FriendList: {
    path: 'people',
    title: 'friends.list.title',
    component: onDemand(async () => (await import('./friend-list-screen')).FriendListScreen),
  },
  Person: {
    path: 'friends/:handle',
    title: 'friends.person.title',
    component: onDemand(async () => (await import('./person-screen')).PersonScreen),
  },
  Feed: {
    path: 'feed',
    title: 'friends.feed.title',
    component: onDemand(async () => (await import('./feed-screen')).FeedScreen),
  },
  Snowflakes: {
    path: 'snowflakes',
    title: 'friends.snowflakes.title',
    component: onDemand(async () => (await import('./snowflakes-screen')).SnowflakesScreen),
  },
  Challenges: {
    path: 'challenges',
    title: 'challenges.title',
    component: onDemand(async () => (await import('./challenges-screen')).ChallengesScreen),
  },
  Challenge: {
    path: 'challenges/:id',
    title: 'challenges.one',
    component: onDemand(async () => (await import('./challenge-screen')).ChallengeScreen),
  },
};

export const friendFormScreens: ScreenTable<FriendFormRoutes> = {
  NewChallenge: {
    path: 'challenges/new',
    title: 'challenges.new',
    component: onDemand(async () => (await import('./new-challenge-screen')).NewChallengeScreen),
  },
};
