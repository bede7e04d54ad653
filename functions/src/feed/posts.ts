import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/v2';
import { postSchema } from '../../../src/types/post';
import type { MediaContext } from '../media/MediaContext';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { refreshPostEntries } from './timelines';

/** Publishes an uploaded post, and moves `updatedAt` so that the author's phone reads its status. */
function stampPost(
  { firestore, now }: CoreContext,
  postId: string,
): Promise<void> {
  const reference = firestore.doc(`posts/${postId}`);
  return firestore.runTransaction(async transaction => {
    const post = parseSnapshot(await transaction.get(reference), postSchema);
    if (post?.isUploaded) {
      transaction.update(
        reference,
        addTimestamp({
          status: post.status ?? 'live',
          publishedAt: post.publishedAt ?? now(),
        }),
      );
    }
  });
}

export async function handlePostChange(
  context: CoreContext & MediaContext,
  change: Change<DocumentSnapshot>,
): Promise<void> {
  const before = parseSnapshot(change.before, postSchema);
  const after = parseSnapshot(change.after, postSchema);
  const post = after ?? before;
  if (!post) {
    return;
  }
  // An edit in the console is the only write that leaves `updatedAt` unchanged.
  const isConsoleEdit = before?.updatedAt === after?.updatedAt;
  if (after?.isUploaded && (after.publishedAt === null || isConsoleEdit)) {
    // The stamp fires this trigger again, which updates the timelines.
    await stampPost(context, post.id);
  } else if (post.publishedAt !== null) {
    await refreshPostEntries(context.firestore, post.authorId, post.id);
  }
  if (!after || after.isDeleted) {
    await context.mediaHost?.deleteKey(post.mediaKey);
  }
}
