import type { StoredFile } from '../../device/mediaDevices';
import { getFileStore, getStoredFile } from '../media/mediaStores';
import type { Session } from '../session/Session';
import {
  createOriginalKey,
  deleteUnusedImportFiles,
  enqueueFileTask,
  findFiles,
  readImportIndex,
  updateImportIndex,
} from './importFiles';

export function loadPagePhotos(session: Session): Promise<StoredFile[]> {
  return enqueueFileTask(session, () =>
    findFiles(session, readImportIndex(session).photoKeys),
  );
}

/** Moves the picker's temporary file into private storage. Pass the result to `savePagePhotos` to keep it. */
export async function storePhoto(
  session: Session,
  temporaryUri: string,
): Promise<StoredFile> {
  const key = createOriginalKey(session);
  await getFileStore(session).moveIn(key, temporaryUri);
  return getStoredFile(session, key);
}

/** Photos that are left out stay on disk, so that undo can restore them. */
export function savePagePhotos(
  session: Session,
  photos: readonly StoredFile[],
): Promise<void> {
  return updateImportIndex(session, {
    photoKeys: photos.map(({ key }) => key),
  });
}

export async function discardPagePhotos(session: Session): Promise<void> {
  await savePagePhotos(session, []);
  await deleteUnusedImportFiles(session);
}
