import type { ConnectionList } from '../../services/feed/feedQueries';

export type FeedParams = {
  Feed: { newPostId: string } | undefined;
  FindPeople: undefined;
  Profile: { userId: string };
  Connections: { initialList: ConnectionList };
  NewPost: { takeId?: string };
  BlockedPeople: undefined;
};
