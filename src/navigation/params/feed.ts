export type FeedParams = {
  Feed: undefined;
  FindPeople: undefined;
  Profile: { userId: string };
  Connections: { initialList: 'requests' | 'followers' | 'following' };
  NewPost: { takeId?: string };
  BlockedPeople: undefined;
};
