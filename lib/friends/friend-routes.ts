export type FriendsTabRoutes = {
  Friends: undefined;
  FriendList: undefined;
  Person: { handle: string };
  Feed: undefined;
  Snowflakes: undefined;
  Challenges: undefined;
  Challenge: { id: string };
};

export type FriendFormRoutes = { NewChallenge: undefined };
