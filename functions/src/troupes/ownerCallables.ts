import without from 'lodash/without';
import type { z } from 'zod';
import type { CallableDefinition } from '../../../src/types/callable';
import {
  disbandTroupeCallable,
  regenerateInviteCodeCallable,
  removeMemberCallable,
  renameTroupeCallable,
  transferTroupeCallable,
  type Troupe,
} from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { generateInvite } from './generateInvite';
import { updateTroupe, type TroupeChange } from './updateTroupe';

function createOwnerCallable<Request extends z.ZodType<{ troupeId: string }>>(
  context: CoreContext,
  definition: CallableDefinition<Request, z.ZodType, 'not-owner'>,
  getChange: (
    troupe: Troupe,
    request: z.output<Request>,
  ) => TroupeChange | Promise<TroupeChange>,
): Callable {
  return createCallable(context, definition, async (request, account) => {
    await updateTroupe(context, request.troupeId, troupe => {
      if (troupe?.ownerId !== account.id) {
        throw createRefusal(
          definition,
          'not-owner',
          `troupeId ${request.troupeId} is not owned by the caller`,
        );
      }
      return getChange(troupe, request);
    });
    return {};
  });
}

function assertOtherMember(
  definition: CallableDefinition<z.ZodType, z.ZodType, 'not-member'>,
  troupe: Troupe,
  userId: string,
): void {
  if (userId === troupe.ownerId) {
    throw createRefusal(definition, 'invalid-request', 'userId is the caller');
  }
  if (!troupe.memberIds.includes(userId)) {
    throw createRefusal(
      definition,
      'not-member',
      `userId ${userId} is not in memberIds`,
    );
  }
}

export function createRenameTroupe(context: CoreContext): Callable {
  return createOwnerCallable(
    context,
    renameTroupeCallable,
    (_troupe, { name }) => ({ name }),
  );
}

export function createRegenerateInviteCode(context: CoreContext): Callable {
  return createOwnerCallable(context, regenerateInviteCodeCallable, () =>
    generateInvite(context),
  );
}

export function createRemoveMember(context: CoreContext): Callable {
  return createOwnerCallable(
    context,
    removeMemberCallable,
    async (troupe, { userId }) => {
      assertOtherMember(removeMemberCallable, troupe, userId);
      // The removed member knows the code, so it is replaced.
      return {
        memberIds: without(troupe.memberIds, userId),
        ...(await generateInvite(context)),
      };
    },
  );
}

export function createTransferTroupe(context: CoreContext): Callable {
  return createOwnerCallable(
    context,
    transferTroupeCallable,
    (troupe, { userId }) => {
      assertOtherMember(transferTroupeCallable, troupe, userId);
      return { ownerId: userId };
    },
  );
}

export function createDisbandTroupe(context: CoreContext): Callable {
  return createOwnerCallable(context, disbandTroupeCallable, () => ({
    memberIds: [],
  }));
}
