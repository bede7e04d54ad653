/** What the author of a post or comment is told, by its status. */
export const MODERATION_NOTES = {
  hidden: 'Hidden while a moderator reviews it. Only you can see it.',
  removed: 'Removed by a moderator. Only you can see it.',
};
