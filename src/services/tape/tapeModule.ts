import type { Take } from '../../types/take';
import { getFileStore } from '../media/mediaStores';
import type { Session, SessionModule } from '../session/Session';
import { createPatch } from '../sync/operations';
import { savePendingTake } from './pendingTake';
import { defineTakes, deleteTakes, isDiscardExpired } from './takes';

/** Deletes this phone's copies of the takes that were deleted on another. */
async function deleteOrphanedFiles(session: Session): Promise<void> {
  const fileStore = getFileStore(session);
  const collection = session.store.getCollection(defineTakes(session.userId));
  await collection.loaded;
  const keyPrefix = `${session.userId}/takes/`;
  for (const { key } of await fileStore.listFiles(keyPrefix)) {
    const takeId = key.slice(keyPrefix.length, key.lastIndexOf('.'));
    if (collection.findRecord(takeId)?.isDeleted) {
      await fileStore.deleteFile(key);
    }
  }
}

async function deleteExpiredDiscards(session: Session): Promise<void> {
  const { userId, store, devices } = session;
  const definition = defineTakes(userId);
  const listExpiredTakes = async (): Promise<Take[]> =>
    (await store.loadCollection(definition)).records.filter(take =>
      isDiscardExpired(take, devices.clock.now()),
    );
  // Another phone may have restored one since this phone last synchronized.
  await store.refreshDocuments(
    (await listExpiredTakes()).map(({ id }) => createPatch(definition, id, {})),
  );
  await deleteTakes(session, await listExpiredTakes());
}

export const tapeModule: SessionModule = {
  start(session) {
    // After a failure, the next start finds the same work.
    void Promise.allSettled([
      savePendingTake(session),
      deleteOrphanedFiles(session),
      deleteExpiredDiscards(session),
    ]);
    return session.store.getCollection(defineTakes(session.userId)).retain();
  },
};
