import {
  type DocumentReference,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import difference from 'lodash/difference';
import without from 'lodash/without';
import type { RecordFields } from '../../../src/types/records';
import type { Script } from '../../../src/types/script';
import { troupeSchema, type Troupe } from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { tryCommit } from '../shared/tryCommit';
import { refreshCommentAudiences } from './commentAudience';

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
  batch: WriteBatch,
  troupeReference: DocumentReference,
  previous: Troupe,
  next: Troupe,
  joinedAt: number,
): void {
  const memberships = troupeReference.collection('memberships');
  for (const userId of difference(previous.memberIds, next.memberIds)) {
    batch.delete(memberships.doc(userId));
  }
  for (const userId of next.memberIds) {
    const isOwner = userId === next.ownerId;
    const role = isOwner ? 'owner' : 'member';
    if (!previous.memberIds.includes(userId)) {
      batch.set(memberships.doc(userId), addTimestamp({ role, joinedAt }));
    } else if (isOwner !== (userId === previous.ownerId)) {
      batch.set(memberships.doc(userId), addTimestamp({ role }), {
        merge: true,
      });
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
 * scripts atomically. `getChange` throws to refuse, or returns null to do nothing.
 *
 * It uses preconditions because a transaction's read locks deadlock and back off
 * when a whole cast scans one QR code. A retry means that another call succeeded.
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
  const snapshot = await reference.get();
  const previous = parseSnapshot(snapshot, troupeSchema);
  const change = await getChange(previous);
  if (!previous || !change) {
    return;
  }
  const next = { ...previous, ...change };
  const isDisbanded = next.memberIds.length === 0;
  const scriptQuery = firestore
    .collection('scripts')
    .where('troupeId', '==', troupeId);
  const scripts = change.memberIds ? (await scriptQuery.get()).docs : [];

  const batch = firestore.batch();
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (isDisbanded) {
    batch.delete(reference, precondition);
  } else {
    batch.update(reference, addTimestamp(change), precondition);
  }
  writeMemberships(batch, reference, previous, next, now());
  for (const script of scripts) {
    const fields = getSharingFields(script.get('ownerId'), next);
    batch.update(script.ref, addTimestamp(fields), {
      lastUpdateTime: script.updateTime,
    });
  }
  if (!(await tryCommit(batch))) {
    return updateTroupe(context, troupeId, getChange);
  }

  if (isDisbanded) {
    return deleteTroupeContent(firestore, reference);
  }
  // The rules also check the script's members, so a stale audience gives a former member nothing.
  await Promise.all(
    scripts.map(({ id }) => refreshCommentAudiences(context, { scriptId: id })),
  );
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
