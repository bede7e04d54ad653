import type { SessionModule } from '../session/Session';
import { COMMENT_OPERATION_TYPE, sendCommentOperation } from './comments';

export const troupesModule: SessionModule = {
  operationHandlers: { [COMMENT_OPERATION_TYPE]: sendCommentOperation },
};
