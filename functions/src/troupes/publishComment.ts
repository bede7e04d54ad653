import {
  commentSchema,
  publishCommentCallable,
} from '../../../src/types/comment';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { enforceRateLimit } from '../shared/rateLimit';
import { createAudienceResolver } from './commentAudience';

export function createPublishComment(context: CoreContext): Callable {
  const { firestore, now } = context;
  return createCallable(
    context,
    publishCommentCallable,
    async ({ scriptId, commentId }, account) => {
      await enforceRateLimit(context, account.id, 'publishComment');
      const reference = firestore.doc(
        `scripts/${scriptId}/comments/${commentId}`,
      );
      await firestore.runTransaction(async transaction => {
        const [snapshot, resolveAudience] = await Promise.all([
          transaction.get(reference),
          createAudienceResolver(firestore, transaction, scriptId),
        ]);
        const comment = parseSnapshot(snapshot, commentSchema);
        if (comment?.authorId !== account.id) {
          throw createRefusal(
            publishCommentCallable,
            'comment-unavailable',
            `commentId ${commentId} is missing or has another author`,
          );
        }
        transaction.update(
          reference,
          addTimestamp({
            status: comment.status,
            publishedAt: comment.publishedAt ?? now(),
            audienceIds: resolveAudience(comment),
          }),
        );
      });
      return {};
    },
  );
}
