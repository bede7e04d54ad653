import { createMissingMediaError } from '../../device/media/mediaErrors';
import type {
  FileStore,
  MediaStore,
  StoredFile,
} from '../../device/mediaDevices';
import { signMediaUrlCallable } from '../../types/media';
import type { Session } from '../session/Session';

export function getFileStore({ devices, userId }: Session): FileStore {
  return devices.openFileStore(userId);
}

/** Rejects with `media-missing` if the phone does not have the file. */
export async function getStoredFile(
  session: Session,
  key: string,
): Promise<StoredFile> {
  const file = await getFileStore(session).findFile(key);
  if (!file) {
    throw createMissingMediaError(key);
  }
  return file;
}

export function canShareMedia({ devices }: Session): boolean {
  return devices.openMediaStore !== null;
}

export function getMediaStore({
  devices,
  backend,
}: Session): MediaStore | null {
  return (
    devices.openMediaStore?.(request =>
      backend.call(signMediaUrlCallable, request),
    ) ?? null
  );
}
