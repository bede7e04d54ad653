import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/v2';
import {
  checkWriteLimitCallable,
  type LimitedCollection,
} from '../../../src/types/writeLimits';
import type { CoreContext } from '../shared/CoreContext';
import { createCallable, type Callable } from '../shared/createCallable';
import {
  createRateLimitError,
  isRateLimited,
  tryCountRequest,
} from '../shared/rateLimit';

const OWNER_FIELDS: Record<LimitedCollection, string> = {
  posts: 'authorId',
  follows: 'followerId',
  blocks: 'blockerId',
};

/** Counts `change` against its owner's limit, which the rules then enforce. */
export async function countClientWrite(
  context: CoreContext,
  collection: LimitedCollection,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const isServerWrite =
    !after.exists ||
    (before.exists && before.get('status') !== after.get('status'));
  if (isServerWrite) {
    return;
  }
  const { firestore } = context;
  const userId = after.get(OWNER_FIELDS[collection]);
  await firestore.runTransaction(async transaction => {
    const account = await transaction.get(firestore.doc(`users/${userId}`));
    // A late event must not create a counter under a deleted account.
    if (account.get('status') === 'active') {
      await tryCountRequest(context, transaction, userId, collection);
    }
  });
}

export function createCheckWriteLimit(context: CoreContext): Callable {
  return createCallable(
    context,
    checkWriteLimitCallable,
    async ({ collection }, account) => {
      if (await isRateLimited(context, account.id, collection)) {
        throw createRateLimitError(
          `The caller's limit of writes to ${collection} is exhausted`,
        );
      }
      return {};
    },
  );
}
