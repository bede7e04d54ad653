export type FeedParams = {
  Feed: undefined;
  Profile: { userId: string };
  BlockedPeople: undefined;
};
