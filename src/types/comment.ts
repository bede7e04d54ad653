import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';

/** firestore.rules enforces the same length. */
export const MAX_COMMENT_LENGTH = 1000;

export const commentBodySchema = z
  .string()
  .trim()
  .min(1, 'Write a comment first.')
  .max(MAX_COMMENT_LENGTH, 'Use at most 1,000 characters.');

/** `scripts/{scriptId}/comments/{id}`. */
export const commentSchema = syncedRecordSchema.extend({
  scriptId: z.string(),
  lineId: z.string(),
  troupeId: z.string(),
  authorId: z.string(),
  body: z.string(),
  createdAt: z.number(),
  /** The server writes the fields below, which are absent until it publishes the comment. */
  publishedAt: z.number().nullable().default(null),
  /** `hidden` is pending review; `removed` is a moderator's decision. A mistyped value hides it too. */
  status: z.enum(['live', 'hidden', 'removed']).default('live').catch('hidden'),
  audienceIds: z.array(z.string()).default([]),
});
export type Comment = z.infer<typeof commentSchema>;

/** `users/{uid}/readMarkers/{scriptId}_{lineId}`: how far the user has read one thread. */
export const readMarkerSchema = syncedRecordSchema.extend({
  /** The `publishedAt` of the latest comment that was read. */
  readUntil: z.number(),
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;

/** Sets the audience of a comment that its author has just written or deleted. */
export const publishCommentCallable = defineCallable({
  name: 'publishComment',
  request: z.object({ scriptId: idSchema, commentId: idSchema }),
  response: z.object({}),
  refusals: { 'comment-unavailable': 'This comment no longer exists.' },
});
