import { z } from 'zod';
import { syncedRecordSchema } from './records';

const reportReasonSchema = z.enum([
  'confidential',
  'harassment',
  'sexual',
  'violence',
  'spam',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('post'), postId: z.string() }),
  z.object({
    kind: z.literal('comment'),
    scriptId: z.string(),
    commentId: z.string(),
  }),
  z.object({ kind: z.literal('profile'), profileId: z.string() }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** `reports/{id}`, which also holds the fields of its target. */
export const reportSchema = z.object({
  reporterId: z.string(),
  reason: reportReasonSchema,
  /** Written by the server, then by a moderator. */
  status: z.enum(['open', 'actioned', 'dismissed']).catch('open'),
  /** A report past its reporter's limit reaches moderators, but hides nothing by itself. */
  isRateLimited: z.boolean().catch(false),
});
export type Report = z.infer<typeof reportSchema>;

export function getTargetPath(target: ReportTarget): string {
  switch (target.kind) {
    case 'post':
      return `posts/${target.postId}`;
    case 'comment':
      return `scripts/${target.scriptId}/comments/${target.commentId}`;
    case 'profile':
      return `profiles/${target.profileId}`;
  }
}

/** firestore.rules enforces this id, so a user has one report for each target. */
export function getReportId(reporterId: string, target: ReportTarget): string {
  return [reporterId, ...getTargetPath(target).split('/')].join('.');
}

/** `users/{uid}/hides/{id}`, where `id` is that of a post, a comment or a user. */
export const hideSchema = syncedRecordSchema.extend({
  /** Repeats `id` when it is a user's, so that account deletion can query for it. */
  profileId: z.string().nullable(),
});
export type Hide = z.infer<typeof hideSchema>;
