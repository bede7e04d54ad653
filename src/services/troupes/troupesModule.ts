import type { SessionModule } from '../session/Session';
import {
  CASTING_OPERATION_TYPE,
  sendCastingOperation,
  startCastingPublisher,
} from './castingPublisher';
import { COMMENT_OPERATION_TYPE, sendCommentOperation } from './comments';
import { startTroupeSync } from './startTroupeSync';

export const troupesModule: SessionModule = {
  operationHandlers: {
    [COMMENT_OPERATION_TYPE]: sendCommentOperation,
    [CASTING_OPERATION_TYPE]: sendCastingOperation,
  },
  start(session) {
    const stopCallbacks = [
      startTroupeSync(session),
      startCastingPublisher(session),
    ];
    return () => stopCallbacks.forEach(stop => stop());
  },
};
