import type { CoreContext } from '../shared/CoreContext';
import type { Callable } from '../shared/createCallable';
import {
  createCreateTroupe,
  createJoinTroupe,
  createLeaveTroupe,
} from './memberCallables';
import {
  createDisbandTroupe,
  createRegenerateInviteCode,
  createRemoveMember,
  createRenameTroupe,
  createTransferTroupe,
} from './ownerCallables';
import { createPublishComment } from './publishComment';
import { createShareScript } from './shareScript';

export function createTroupeFunctions(
  context: CoreContext,
): Record<string, Callable> {
  return {
    createTroupe: createCreateTroupe(context),
    joinTroupe: createJoinTroupe(context),
    leaveTroupe: createLeaveTroupe(context),
    renameTroupe: createRenameTroupe(context),
    regenerateInviteCode: createRegenerateInviteCode(context),
    removeMember: createRemoveMember(context),
    transferTroupe: createTransferTroupe(context),
    disbandTroupe: createDisbandTroupe(context),
    shareScript: createShareScript(context),
    publishComment: createPublishComment(context),
  };
}
