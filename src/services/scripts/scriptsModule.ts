import type { SessionModule } from '../session/Session';
import { eraseOrphanedScripts } from './eraseOrphanedScripts';
import { ScriptDownloader } from './ScriptDownloader';
import { UPLOAD_OPERATION_TYPE, uploadScript } from './uploadScript';

export const scriptsModule: SessionModule = {
  operationHandlers: { [UPLOAD_OPERATION_TYPE]: uploadScript },
  start(session) {
    // After a failure, the next start finds the same scripts.
    eraseOrphanedScripts(session).catch(() => undefined);
    return new ScriptDownloader(session).start();
  },
};
