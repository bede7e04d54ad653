import { createMissingMediaError } from '../../device/media/mediaErrors';
import { MEDIA_URL_TTL_SECONDS } from '../../types/media';
import type { Session } from '../session/Session';
import { getFileStore, getMediaStore, getStoredFile } from './mediaStores';
import { getTransfers } from './transfers';

export interface ResolveOptions {
  /** Downloads the file into the signed-in account's FileStore, for use offline. */
  keepOffline?: boolean;
}

async function getRemoteUrl(session: Session, key: string): Promise<string> {
  const mediaStore = getMediaStore(session);
  if (!mediaStore) {
    throw createMissingMediaError(key);
  }
  return mediaStore.getUrl(key, MEDIA_URL_TTL_SECONDS);
}

/** Concurrent calls for one `key` share a download. */
function downloadMedia(session: Session, key: string): Promise<void> {
  const { downloads } = getTransfers(session);
  const download =
    downloads.get(key) ??
    getRemoteUrl(session, key)
      .then(url => getFileStore(session).download(key, url))
      .finally(() => downloads.delete(key));
  downloads.set(key, download);
  return download;
}

/** Resolves to a playable URI: the phone's file if there is one, else a short-lived signed URL. */
export async function resolveMediaUri(
  session: Session,
  key: string,
  { keepOffline = false }: ResolveOptions = {},
): Promise<string> {
  const file = await getFileStore(session).findFile(key);
  if (file) {
    return file.uri;
  }
  if (!keepOffline) {
    return getRemoteUrl(session, key);
  }
  await downloadMedia(session, key);
  return (await getStoredFile(session, key)).uri;
}
