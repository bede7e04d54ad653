import { z } from 'zod';
import type { Devices } from '../../device/Devices';
import {
  createMediaKey,
  mediaKeySchema,
  parseMediaKey,
} from '../../types/media';
import {
  takeDetailsSchema,
  type Take,
  type TakeDetails,
} from '../../types/take';
import { createUploadOperations } from '../media/mediaQueue';
import { getFileStore } from '../media/mediaStores';
import { getAccountStorage } from '../session/openSession';
import type { Session } from '../session/Session';
import { JsonStorage } from '../storage/JsonStorage';
import {
  createTakeWrite,
  defineTakes,
  formatTakeName,
  getNextTakeNumber,
} from './takes';

/** In the account's storage, from before filming until the take has its record. */
const PENDING_TAKE_KEY = 'pendingTake';
/** In the phone's storage: the media key of the recording in the camera's cache. */
const CACHED_MEDIA_KEY = 'mediaKey';

const pendingTakeSchema = takeDetailsSchema.extend({
  id: z.string(),
  mediaKey: mediaKeySchema,
  createdAt: z.number(),
});
type PendingTake = z.infer<typeof pendingTakeSchema>;

function getCameraStorage({ storage }: Devices): JsonStorage {
  return new JsonStorage(storage, 'cuelight/camera/');
}

function findPendingTake(
  devices: Devices,
  userId: string,
): Promise<PendingTake | undefined> {
  return getAccountStorage(devices, userId).read(
    PENDING_TAKE_KEY,
    pendingTakeSchema,
  );
}

/** Moves a playable cached recording to the account that filmed it, signed in or not. */
async function claimCachedRecording(devices: Devices): Promise<void> {
  const { videoCamera, videoEditor } = devices;
  const cameraStorage = getCameraStorage(devices);
  const mediaKey = await cameraStorage.read(CACHED_MEDIA_KEY, mediaKeySchema);
  if (mediaKey === undefined) {
    return;
  }
  const { ownerId } = parseMediaKey(mediaKey);
  for (const uri of await videoCamera.listCachedRecordings()) {
    if ((await videoEditor.findDurationMs(uri)) !== null) {
      // A deleted account has no pending take.
      if (await findPendingTake(devices, ownerId)) {
        await devices.openFileStore(ownerId).moveIn(mediaKey, uri);
      }
      await videoCamera.clearCachedRecordings();
      await cameraStorage.removeMany([CACHED_MEDIA_KEY]);
      return;
    }
  }
}

async function createTake(
  session: Session,
  { id, ...details }: PendingTake,
  { sizeBytes, durationMs }: Pick<Take, 'sizeBytes' | 'durationMs'>,
): Promise<Take | undefined> {
  const { userId, store, outbox } = session;
  const { records } = await store.loadCollection(defineTakes(userId));
  const collection = store.getCollection(defineTakes(userId));
  if (collection.findRecord(id)) {
    return undefined;
  }
  const fields = {
    ...details,
    number: getNextTakeNumber(records, details),
    sizeBytes,
    durationMs,
    trimStartMs: 0,
    trimEndMs: durationMs,
    isUploaded: false,
    isKept: false,
    note: '',
    discardedAt: null,
  };
  const take = { ...fields, id };
  await outbox.enqueue(
    createTakeWrite(userId, take, fields),
    ...createUploadOperations(session, {
      key: take.mediaKey,
      summary: `Back up ${formatTakeName(take)} of “${take.scriptTitle}”`,
      followUps: [createTakeWrite(userId, take, { isUploaded: true })],
    }),
  );
  return collection.findRecord(id);
}

/**
 * Saves what was filmed since `beginTake`, also after a crash at any point in between.
 * Resolves to undefined, and deletes nothing, if there is no playable recording.
 */
export async function savePendingTake(
  session: Session,
): Promise<Take | undefined> {
  const { userId, devices } = session;
  await claimCachedRecording(devices);
  const pending = await findPendingTake(devices, userId);
  const file =
    pending && (await getFileStore(session).findFile(pending.mediaKey));
  const durationMs =
    file && (await devices.videoEditor.findDurationMs(file.uri));
  if (!pending || !file || !durationMs) {
    return undefined;
  }
  const take = await createTake(session, pending, { ...file, durationMs });
  await getAccountStorage(devices, userId).removeMany([PENDING_TAKE_KEY]);
  return take;
}

/** Empties the camera's cache, and records whose take the next file in it is. */
export async function beginTake(
  session: Session,
  details: TakeDetails,
): Promise<void> {
  const { userId, devices } = session;
  await savePendingTake(session);
  await devices.videoCamera.clearCachedRecordings();
  const id = devices.createId();
  const fileName = `${id}.${devices.videoCamera.fileExtension}`;
  const pending: PendingTake = {
    ...details,
    id,
    mediaKey: createMediaKey(userId, 'takes', fileName),
    createdAt: Math.round(devices.clock.now()),
  };
  await getAccountStorage(devices, userId).write(PENDING_TAKE_KEY, pending);
  await getCameraStorage(devices).write(CACHED_MEDIA_KEY, pending.mediaKey);
}
