import { getSyntheticKeyPrefix } from '../../types/voices';
import { getFileStore } from '../media/mediaStores';
import {
  defineOwnedScripts,
  defineSharedScripts,
} from '../scripts/scriptCollections';
import type { Session } from '../session/Session';

export async function listSyntheticKeys(session: Session): Promise<string[]> {
  const files = await getFileStore(session).listFiles(
    `${session.userId}/synthetic/`,
  );
  return files.map(({ key }) => key);
}

/** Deletes the cues of scripts that have left the library. If one returns, they download free. */
export async function deleteOrphanedCues(session: Session): Promise<void> {
  const { userId, store } = session;
  const keys = await listSyntheticKeys(session);
  const libraries = await Promise.all([
    store.loadCollection(defineOwnedScripts(userId)),
    store.loadCollection(defineSharedScripts(userId)),
  ]);
  const prefixes = libraries
    .flatMap(({ records }) => records)
    .map(({ id }) => getSyntheticKeyPrefix(userId, id));
  for (const key of keys) {
    if (!prefixes.some(prefix => key.startsWith(prefix))) {
      await getFileStore(session).deleteFile(key);
    }
  }
}
