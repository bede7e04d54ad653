import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  TROUPE_LIMITS,
  shareScriptCallable,
  troupeSchema,
  type Troupe,
} from '../../../src/types/troupe';
import { getAccessibleScript } from '../scripts/scriptAccess';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { enforceRateLimit } from '../shared/rateLimit';
import { refreshCommentAudiences } from './commentAudience';
import { getSharingFields } from './updateTroupe';

/** Refuses unless `userId` is a member and the troupe can take another script. */
async function readTargetTroupe(
  firestore: Firestore,
  transaction: Transaction,
  troupeId: string,
  userId: string,
): Promise<Troupe> {
  const troupe = parseSnapshot(
    await transaction.get(firestore.doc(`troupes/${troupeId}`)),
    troupeSchema,
  );
  if (!troupe?.memberIds.includes(userId)) {
    throw createRefusal(
      shareScriptCallable,
      'not-member',
      `the caller is not in troupeId ${troupeId}`,
    );
  }
  // Counting outside the transaction avoids locking scripts that members are editing.
  const aggregate = await firestore
    .collection('scripts')
    .where('troupeId', '==', troupeId)
    .count()
    .get();
  const scriptCount = aggregate.data().count;
  if (scriptCount >= TROUPE_LIMITS.scriptCount) {
    throw createRefusal(
      shareScriptCallable,
      'too-many-scripts',
      `troupeId ${troupeId} has ${scriptCount} scripts`,
    );
  }
  return troupe;
}

export function createShareScript(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    shareScriptCallable,
    async ({ scriptId, troupeId }, { id: userId }) => {
      await enforceRateLimit(context, userId, 'shareScript');
      const reference = firestore.doc(`scripts/${scriptId}`);
      await firestore.runTransaction(async transaction => {
        const script = getAccessibleScript(
          await transaction.get(reference),
          userId,
        );
        if (script?.ownerId !== userId) {
          throw createRefusal(
            shareScriptCallable,
            'not-owner',
            `scriptId ${scriptId} is not owned by the caller`,
          );
        }
        if (script.troupeId === troupeId) {
          return;
        }
        const troupe =
          troupeId === null
            ? undefined
            : await readTargetTroupe(firestore, transaction, troupeId, userId);
        transaction.update(
          reference,
          addTimestamp(getSharingFields(userId, troupe)),
        );
        if (troupe) {
          // Fails the precondition of a concurrent updateTroupe that has not seen this script.
          transaction.update(
            firestore.doc(`troupes/${troupe.id}`),
            addTimestamp({}),
          );
        }
      });
      await refreshCommentAudiences(context, { scriptId });
      return {};
    },
  );
}
