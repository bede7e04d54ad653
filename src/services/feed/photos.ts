import { AppError } from '../../types/errors';
import { createMediaKey } from '../../types/media';
import { defineProfileCollection } from '../account/accountRecords';
import { createUploadOperations, deleteMedia } from '../media/mediaQueue';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type NewOperation,
} from '../sync/operations';
import { eraseJpegMetadata } from './eraseJpegMetadata';

/** The longer side of a profile photo, in pixels. */
export const MAX_AVATAR_SIZE = 512;

/** Stores the image at `uri` under `key`, as a JPEG without metadata. */
export async function storePhoto(
  session: Session,
  key: string,
  uri: string,
  maxSize: number,
): Promise<{ aspectRatio: number }> {
  const photo = await session.devices
    .encodePhoto(uri, maxSize)
    .catch((error: unknown) => {
      throw new AppError(
        'photo-unreadable',
        `Encoding key ${key} failed: ${String(error)}`,
        "Couldn't read that photo. Choose another one.",
      );
    });
  const fileStore = getFileStore(session);
  await fileStore.moveIn(key, photo.uri);
  // No platform encoder documents that it drops the source's location.
  const bytes = await fileStore.readBytes(key);
  eraseJpegMetadata(bytes);
  await fileStore.writeBytes(key, bytes);
  return { aspectRatio: photo.width / photo.height };
}

function createAvatarWrite(
  userId: string,
  avatarKey: string | null,
): NewOperation {
  return createWriteOperation('Change your profile photo', [
    createPatch(defineProfileCollection(userId), userId, { avatarKey }),
  ]);
}

async function replaceAvatar(
  session: Session,
  operation: NewOperation,
): Promise<void> {
  const { records } = await session.store.loadCollection(
    defineProfileCollection(session.userId),
  );
  const previousKey = records[0]?.avatarKey;
  await session.outbox.enqueue(operation);
  if (previousKey) {
    await deleteMedia(session, previousKey);
  }
}

export async function changeAvatar(
  session: Session,
  uri: string,
): Promise<void> {
  const { userId, devices } = session;
  const key = createMediaKey(userId, 'avatars', `${devices.createId()}.jpg`);
  await storePhoto(session, key, uri, MAX_AVATAR_SIZE);
  const write = createAvatarWrite(userId, key);
  const [upload] = createUploadOperations(session, {
    key,
    summary: write.summary,
    followUps: [write],
  });
  // This phone shows the photo at once; others learn its key only when they can download it.
  await replaceAvatar(
    session,
    upload ? { ...upload, patches: write.patches } : write,
  );
}

export function removeAvatar(session: Session): Promise<void> {
  return replaceAvatar(session, createAvatarWrite(session.userId, null));
}
