import type { SessionModule } from '../session/Session';
import { ScriptDownloader } from './ScriptDownloader';
import { UPLOAD_OPERATION_TYPE, uploadScript } from './uploadScript';

export const scriptsModule: SessionModule = {
  operationHandlers: { [UPLOAD_OPERATION_TYPE]: uploadScript },
  start: session => new ScriptDownloader(session).start(),
};
