import { troupeSchema } from '../../../src/types/troupe';
import { removeUserFromCall } from '../calls/updateCall';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import {
  getSharingFields,
  removeUserFromTroupe,
} from '../troupes/updateTroupe';

/** Gives the user's shared scripts to the troupe's next owner. The ids stay, so members keep their notes and progress. */
function transferSharedScripts(
  { firestore }: CoreContext,
  troupeId: string,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const troupe = parseSnapshot(
      await transaction.get(firestore.doc(`troupes/${troupeId}`)),
      troupeSchema,
    );
    const ownerId =
      troupe && [troupe.ownerId, ...troupe.memberIds].find(id => id !== userId);
    if (ownerId === undefined) {
      return;
    }
    const { docs } = await transaction.get(
      firestore
        .collection('scripts')
        .where('troupeId', '==', troupeId)
        .where('ownerId', '==', userId),
    );
    for (const { ref } of docs) {
      transaction.update(
        ref,
        addTimestamp({
          ownerId,
          isFirstScript: false,
          ...getSharingFields(ownerId, troupe),
        }),
      );
    }
  });
}

export async function leaveTroupes(
  context: CoreContext,
  userId: string,
  keepsSharedScripts: boolean,
): Promise<void> {
  const { docs } = await context.firestore
    .collection('troupes')
    .where('memberIds', 'array-contains', userId)
    .select()
    .get();
  for (const { id: troupeId } of docs) {
    if (keepsSharedScripts) {
      await transferSharedScripts(context, troupeId, userId);
    }
    await removeUserFromCall(context, troupeId, userId);
    // The membership goes last, because a later run finds the troupe through it.
    await removeUserFromTroupe(context, troupeId, userId);
  }
}
