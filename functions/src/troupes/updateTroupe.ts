import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import difference from 'lodash/difference';
import without from 'lodash/without';
import type { RecordFields } from '../../../src/types/records';
import type { Script } from '../../../src/types/script';
import { troupeSchema, type Troupe } from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { refreshCommentAudiences } from './commentAudience';

/** A whole cast scanning one QR code contends for one document. */
const MAX_TRANSACTION_ATTEMPTS = 25;

/** Empty `memberIds` disband the troupe. */
export type TroupeChange = Partial<RecordFields<Troupe>>;

/** A script is shared only while its owner is in the troupe. */
export function getSharingFields(
  scriptOwnerId: string,
  troupe: Troupe | undefined,
): Pick<Script, 'troupeId' | 'memberIds'> {
  return troupe?.memberIds.includes(scriptOwnerId)
    ? {
        troupeId: troupe.id,
        memberIds: without(troupe.memberIds, scriptOwnerId),
      }
    : { troupeId: null, memberIds: [] };
}

function writeMemberships(
  transaction: Transaction,
  troupeReference: DocumentReference,
  previous: Troupe,
  next: Troupe,
  joinedAt: number,
): void {
  const memberships = troupeReference.collection('memberships');
  for (const userId of difference(previous.memberIds, next.memberIds)) {
    transaction.delete(memberships.doc(userId));
  }
  for (const userId of next.memberIds) {
    const isOwner = userId === next.ownerId;
    const role = isOwner ? 'owner' : 'member';
    if (!previous.memberIds.includes(userId)) {
      transaction.set(
        memberships.doc(userId),
        addTimestamp({ role, joinedAt }),
      );
    } else if (isOwner !== (userId === previous.ownerId)) {
      transaction.update(memberships.doc(userId), addTimestamp({ role }));
    }
  }
}

async function deleteTroupeContent(
  firestore: Firestore,
  troupeReference: DocumentReference,
): Promise<void> {
  const comments = await firestore
    .collectionGroup('comments')
    .where('troupeId', '==', troupeReference.id)
    .select()
    .get();
  const writer = firestore.bulkWriter();
  await Promise.all([
    ...comments.docs.map(({ ref }) => writer.delete(ref)),
    writer.close(),
    firestore.recursiveDelete(troupeReference),
  ]);
}

/**
 * Applies the result of `getChange` to the troupe, its memberships and its shared
 * scripts in one transaction. `getChange` throws to refuse, or returns null to do nothing.
 */
export async function updateTroupe(
  context: CoreContext,
  troupeId: string,
  getChange: (
    troupe: Troupe | undefined,
  ) => TroupeChange | Promise<TroupeChange> | null,
): Promise<void> {
  const { firestore, now } = context;
  const reference = firestore.doc(`troupes/${troupeId}`);
  const membershipChange = await firestore.runTransaction(
    async transaction => {
      const previous = parseSnapshot(
        await transaction.get(reference),
        troupeSchema,
      );
      const change = await getChange(previous);
      if (!previous || !change) {
        return null;
      }
      const next = { ...previous, ...change };
      const isDisbanded = next.memberIds.length === 0;
      const scripts = change.memberIds
        ? (
            await transaction.get(
              firestore.collection('scripts').where('troupeId', '==', troupeId),
            )
          ).docs
        : [];

      if (isDisbanded) {
        transaction.delete(reference);
      } else {
        transaction.update(reference, addTimestamp(change));
      }
      writeMemberships(transaction, reference, previous, next, now());
      for (const script of scripts) {
        transaction.update(
          script.ref,
          addTimestamp(getSharingFields(script.get('ownerId'), next)),
        );
      }
      return { isDisbanded, scriptIds: scripts.map(({ id }) => id) };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );

  // The rules also check the script's members, so a stale audience gives a former member nothing.
  if (membershipChange?.isDisbanded) {
    await deleteTroupeContent(firestore, reference);
  } else if (membershipChange) {
    await Promise.all(
      membershipChange.scriptIds.map(scriptId =>
        refreshCommentAudiences(context, { scriptId }),
      ),
    );
  }
}

/**
 * Removes the user and unshares their scripts. An owner's troupe passes to its
 * longest-standing member, or is disbanded if it has none. Idempotent.
 */
export function removeUserFromTroupe(
  context: CoreContext,
  troupeId: string,
  userId: string,
): Promise<void> {
  return updateTroupe(context, troupeId, troupe => {
    if (!troupe?.memberIds.includes(userId)) {
      return null;
    }
    const memberIds = without(troupe.memberIds, userId);
    const [successorId] = memberIds;
    return troupe.ownerId === userId && successorId !== undefined
      ? { memberIds, ownerId: successorId }
      : { memberIds };
  });
}
