import { startRecordingCleanup } from '../recording/recordingCleanup';
import type { Session, SessionModule } from '../session/Session';
import { mediaOperationHandlers } from './mediaQueue';
import { getFileStore } from './mediaStores';
import { getTransfers } from './transfers';

async function deleteExports(session: Session): Promise<void> {
  const fileStore = getFileStore(session);
  const files = await fileStore.listFiles(`${session.userId}/exports/`);
  await Promise.all(files.map(({ key }) => fileStore.deleteFile(key)));
}

export const mediaModule: SessionModule = {
  operationHandlers: mediaOperationHandlers,
  start(session) {
    // After a failure, the next start finds the same files.
    deleteExports(session).catch(() => undefined);
    const stopCleanup = startRecordingCleanup(session);
    return () => {
      stopCleanup();
      getTransfers(session).uploadControllers.forEach(controller =>
        controller.abort(),
      );
    };
  },
};
