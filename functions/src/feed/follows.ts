import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/v2';
import {
  acceptFollowerCallable,
  followSchema,
  getPairId,
  removeFollowerCallable,
} from '../../../src/types/people';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { readRelationships } from './relationships';
import { refreshAuthorEntries } from './timelines';

export async function handleFollowChange(
  { firestore }: CoreContext,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const follow = parseSnapshot(after.exists ? after : before, followSchema);
  if (!follow) {
    return;
  }
  await firestore.runTransaction(async transaction => {
    const current = await transaction.get(after.ref);
    if (current.get('isDeleted')) {
      transaction.delete(current.ref);
    } else if (current.exists && !current.get('status')) {
      // The follower omits `status`, so that a repeated write cannot undo an acceptance.
      transaction.update(current.ref, addTimestamp({ status: 'pending' }));
    }
  });
  await refreshAuthorEntries(firestore, follow.followeeId, follow.followerId);
}

export function createAcceptFollower(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    acceptFollowerCallable,
    async ({ followerId }, account) => {
      await firestore.runTransaction(async transaction => {
        const [relationship] = await readRelationships(
          firestore,
          [{ readerId: followerId, authorId: account.id }],
          transaction,
        );
        if (!relationship?.isReachable || !relationship.followStatus) {
          throw createRefusal(
            acceptFollowerCallable,
            'request-unavailable',
            `followerId ${followerId} does not follow the caller`,
          );
        }
        transaction.update(
          firestore.doc(`follows/${getPairId(followerId, account.id)}`),
          addTimestamp({ status: 'accepted' }),
        );
      });
      return {};
    },
  );
}

export function createRemoveFollower(context: CoreContext): Callable {
  return createCallable(
    context,
    removeFollowerCallable,
    async ({ followerId }, account) => {
      await context.firestore
        .doc(`follows/${getPairId(followerId, account.id)}`)
        .delete();
      return {};
    },
  );
}
