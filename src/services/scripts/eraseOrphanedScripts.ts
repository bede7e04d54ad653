import type { Session } from '../session/Session';
import { defineOwnedScripts, defineSharedScripts } from './scriptCollections';

/** Erases what an interrupted or discarded import, or a deletion before the upload, left on the phone. */
export async function eraseOrphanedScripts({
  userId,
  store,
  outbox,
}: Session): Promise<void> {
  // An unsent or unreadable operation may be the only record of a script.
  if (outbox.operations.getState().length > 0) {
    return;
  }
  const collectionKeys = await store.listCollectionKeys('scripts/');
  const libraries = await Promise.all([
    store.loadCollection(defineOwnedScripts(userId)),
    store.loadCollection(defineSharedScripts(userId)),
  ]);
  const storedIds = new Set(collectionKeys.map(key => key.split('/')[1]!));
  for (const scriptId of storedIds) {
    const isOrphaned = libraries.every(
      ({ isComplete, recordsById }) => isComplete && !recordsById.has(scriptId),
    );
    if (isOrphaned) {
      await store.clearCollections(`scripts/${scriptId}/`);
    }
  }
}
