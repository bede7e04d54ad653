import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/v2';
import { blockSchema, getPairId, type Block } from '../../../src/types/people';
import type { CoreContext } from '../shared/CoreContext';
import { parseSnapshot } from '../shared/documents';
import { refreshCommentAudiences } from '../troupes/commentAudience';

/** A late event spares a follow made since `blockedAt`, which the rules allow only after an unblock. */
function deleteFollows(
  firestore: Firestore,
  { blockerId, blockedId }: Block,
  blockedAt: number,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const follows = await transaction.getAll(
      firestore.doc(`follows/${getPairId(blockerId, blockedId)}`),
      firestore.doc(`follows/${getPairId(blockedId, blockerId)}`),
    );
    for (const { ref, createTime } of follows) {
      if (createTime && createTime.toMillis() <= blockedAt) {
        transaction.delete(ref);
      }
    }
  });
}

export async function handleBlockChange(
  context: CoreContext,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const block = parseSnapshot(after.exists ? after : before, blockSchema);
  if (!block) {
    return;
  }
  if (after.exists && after.updateTime && !block.isDeleted) {
    await deleteFollows(context.firestore, block, after.updateTime.toMillis());
  }
  // Either user may have left a troupe that still shows their comments.
  for (const userId of [block.blockerId, block.blockedId]) {
    await refreshCommentAudiences(context, { userId });
  }
}
