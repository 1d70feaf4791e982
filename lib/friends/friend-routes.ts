export type FriendsTabRoutes = { Friends: undefined };

export type FriendFormRoutes = { NewChallenge: undefined };
