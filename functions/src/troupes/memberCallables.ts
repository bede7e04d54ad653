import {
  TROUPE_LIMITS,
  createTroupeCallable,
  joinTroupeCallable,
  leaveTroupeCallable,
} from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp } from '../shared/documents';
import { enforceRateLimit } from '../shared/rateLimit';
import { findTroupeIdByCode, generateInvite } from './generateInvite';
import { removeUserFromTroupe, updateTroupe } from './updateTroupe';

export function createCreateTroupe(context: CoreContext): Callable {
  const { firestore, now } = context;
  return createCallable(
    context,
    createTroupeCallable,
    async ({ troupeId, name }, { id: userId }) => {
      await enforceRateLimit(context, userId, 'createTroupe');
      const invite = await generateInvite(context);
      const reference = firestore.doc(`troupes/${troupeId}`);
      await firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(reference);
        if (snapshot.get('ownerId') === userId) {
          return;
        }
        if (snapshot.exists) {
          throw createRefusal(
            createTroupeCallable,
            'invalid-request',
            `troupeId ${troupeId} is in use`,
          );
        }
        transaction.create(
          reference,
          addTimestamp({
            name,
            ownerId: userId,
            memberIds: [userId],
            ...invite,
          }),
        );
        transaction.set(
          reference.collection('memberships').doc(userId),
          addTimestamp({ role: 'owner', joinedAt: now() }),
        );
      });
      return {};
    },
  );
}

export function createJoinTroupe(context: CoreContext): Callable {
  return createCallable(
    context,
    joinTroupeCallable,
    async ({ code }, { id: userId }) => {
      const createCodeRefusal = (
        refusal: keyof typeof joinTroupeCallable.refusals,
      ): Error =>
        createRefusal(
          joinTroupeCallable,
          refusal,
          `code was refused with ${refusal}`,
        );

      // Counting before the look-up keeps parallel guesses within the limit.
      await enforceRateLimit(context, userId, 'joinTroupe');
      const troupeId = await findTroupeIdByCode(context, code);
      if (troupeId === undefined) {
        throw createCodeRefusal('code-unknown');
      }
      await updateTroupe(context, troupeId, troupe => {
        if (troupe?.inviteCode !== code) {
          throw createCodeRefusal('code-unknown');
        }
        if (troupe.memberIds.includes(userId)) {
          throw createCodeRefusal('already-member');
        }
        if (context.now() >= troupe.codeExpiresAt) {
          throw createCodeRefusal('code-expired');
        }
        if (troupe.memberIds.length >= TROUPE_LIMITS.memberCount) {
          throw createCodeRefusal('troupe-full');
        }
        return { memberIds: [...troupe.memberIds, userId] };
      });
      return { troupeId };
    },
  );
}

export function createLeaveTroupe(context: CoreContext): Callable {
  return createCallable(
    context,
    leaveTroupeCallable,
    async ({ troupeId }, account) => {
      await removeUserFromTroupe(context, troupeId, account.id);
      return {};
    },
  );
}
