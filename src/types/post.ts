import { z } from 'zod';
import { syncedRecordSchema } from './records';

/** firestore.rules enforces the same length. */
const MAX_CAPTION_LENGTH = 500;
export const MAX_CLIP_MINUTES = 3;
/** The size of a post's file, after a clip is re-encoded. */
export const MAX_POST_MEGABYTES = 100;
/** A photo's longer side, in pixels. */
export const MAX_PHOTO_SIZE = 2048;

export const captionSchema = z
  .string()
  .trim()
  .max(MAX_CAPTION_LENGTH, `Use at most ${MAX_CAPTION_LENGTH} characters.`);

export const visibilitySchema = z.enum(['private', 'contacts', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** `posts/{id}`. */
export const postSchema = syncedRecordSchema.extend({
  authorId: z.string(),
  kind: z.enum(['clip', 'photo']),
  /** `{authorId}/posts/{id}.{extension}`. */
  mediaKey: z.string(),
  /** Width over height, so that a list is laid out before its media loads. */
  aspectRatio: z.number(),
  caption: z.string(),
  visibility: visibilitySchema,
  isUploaded: z.boolean(),
  createdAt: z.number(),
  /** The server writes the fields below, which are absent until `isUploaded` is true. */
  publishedAt: z.number().nullable().default(null),
  /** `hidden` is pending review. A value mistyped in the console also hides the post. */
  status: z
    .enum(['live', 'hidden', 'removed'])
    .nullable()
    .default(null)
    .catch('hidden'),
});
export type Post = z.infer<typeof postSchema>;

/** `users/{uid}/timeline/{postId}`: a pointer with no content, written by the server. */
export const timelineEntrySchema = z.object({
  postId: z.string(),
  authorId: z.string(),
  publishedAt: z.number(),
  /** Tells a phone that shows the post to read it again. */
  postUpdatedAt: z.number(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
