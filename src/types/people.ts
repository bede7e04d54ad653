import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from './account';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';

/** The id of a follow or a block that `fromUserId` made. */
export function getPairId(fromUserId: string, toUserId: string): string {
  return `${fromUserId}_${toUserId}`;
}

/** `follows/{followerId}_{followeeId}`. Only the server writes `accepted`. */
export const followSchema = syncedRecordSchema.extend({
  followerId: z.string(),
  followeeId: z.string(),
  createdAt: z.number(),
  status: z.enum(['pending', 'accepted']).default('pending'),
});
export type Follow = z.infer<typeof followSchema>;

/** `blocks/{blockerId}_{blockedId}`. A tombstone is an undone block. */
export const blockSchema = syncedRecordSchema.extend({
  blockerId: z.string(),
  blockedId: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export const acceptFollowerCallable = defineCallable({
  name: 'acceptFollower',
  request: z.object({ followerId: idSchema }),
  response: z.object({}),
  refusals: { 'request-unavailable': 'This request was withdrawn.' },
});

/** Declines a request, or removes an accepted follower. */
export const removeFollowerCallable = defineCallable({
  name: 'removeFollower',
  request: z.object({ followerId: idSchema }),
  response: z.object({}),
  refusals: {},
});

export const searchPeopleCallable = defineCallable({
  name: 'searchPeople',
  request: z.object({ text: z.string().max(MAX_DISPLAY_NAME_LENGTH) }),
  response: z.object({ userIds: z.array(z.string()) }),
  refusals: {},
});

const suggestionSchema = z.object({
  userId: z.string(),
  source: z.enum(['troupe', 'publicPost']),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestPeopleCallable = defineCallable({
  name: 'suggestPeople',
  request: z.object({}),
  response: z.object({ suggestions: z.array(suggestionSchema) }),
  refusals: {},
});
