import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import type { StoredFile } from '../../device/mediaDevices';
import { mediaKeySchema, parseMediaKey } from '../../types/media';
import type { Take } from '../../types/take';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';
import { defineTakes, isDiscarded } from './takes';

/** Files that can be fetched again at no cost. */
export type ClearableCategory = 'uploadedTakes' | 'synthetic' | 'downloads';

export type FileCategory =
  ClearableCategory | 'localTakes' | 'discardedTakes' | 'recordings' | 'other';

function getCategory(
  userId: string,
  key: string,
  take: Take | undefined,
): FileCategory {
  if (!mediaKeySchema.safeParse(key).success) {
    return 'other';
  }
  const { ownerId, kind } = parseMediaKey(key);
  if (ownerId !== userId) {
    return 'downloads';
  }
  if (take && isDiscarded(take)) {
    return 'discardedTakes';
  }
  if (kind === 'takes') {
    return take?.isUploaded ? 'uploadedTakes' : 'localTakes';
  }
  return kind === 'synthetic' || kind === 'recordings' ? kind : 'other';
}

export async function listFilesByCategory(
  session: Session,
): Promise<Partial<Record<FileCategory, StoredFile[]>>> {
  const { userId, store } = session;
  const { records } = await store.loadCollection(defineTakes(userId));
  const takesByKey = keyBy(records, 'mediaKey');
  return groupBy(await getFileStore(session).listFiles(''), ({ key }) =>
    getCategory(userId, key, takesByKey[key]),
  );
}

/** Deletes the phone's copies only. */
export async function clearCategory(
  session: Session,
  category: ClearableCategory,
): Promise<void> {
  for (const { key } of (await listFilesByCategory(session))[category] ?? []) {
    await getFileStore(session).deleteFile(key);
  }
}
