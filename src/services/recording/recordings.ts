import hashText from '@emotion/hash';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import truncate from 'lodash/truncate';
import type { RecordedAudio } from '../../device/recordingDevices';
import type { ClipSource } from '../../device/speechDevices';
import { getSpokenText } from '../../memory/lineText';
import { getRecordingKeyPrefix, type Recording } from '../../types/recording';
import type { Line } from '../../types/script';
import { createUploadOperations, deleteMedia } from '../media/mediaQueue';
import { getFileStore } from '../media/mediaStores';
import { resolveMediaUri } from '../media/resolveMedia';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type NewOperation,
} from '../sync/operations';
import {
  defineRecordings,
  defineRecordingShares,
} from './recordingCollections';

const MAX_PATCHES_PER_WRITE = 100;

interface NewRecording extends Pick<
  Recording,
  'startMs' | 'durationMs' | 'readerName'
> {
  line: Line;
  audio: RecordedAudio;
}

/** Every save checks the whole part again, and line records are immutable. */
const hashesByLine = new WeakMap<Pick<Line, 'text'>, string>();

function hashSpokenText(line: Pick<Line, 'text'>): string {
  const hash = hashesByLine.get(line) ?? hashText(getSpokenText(line.text));
  hashesByLine.set(line, hash);
  return hash;
}

/** Whether the line's spoken text has changed since `recording` was made. */
export function isRecordingOutdated(
  recording: Recording,
  line: Pick<Line, 'text'>,
): boolean {
  return recording.textHash !== hashSpokenText(line);
}

export function isRecordingUploaded({
  mediaKey,
  uploadedKey,
}: Recording): boolean {
  return uploadedKey === mediaKey;
}

/** The media keys of the account's recordings that neither this phone nor the MediaStore has. */
export async function listUnavailableKeys(
  session: Session,
  scriptId: string,
): Promise<string[]> {
  const { userId, store } = session;
  const { records } = await store.loadCollection(
    defineRecordings(scriptId, userId),
  );
  const files = await getFileStore(session).listFiles(
    getRecordingKeyPrefix(userId, scriptId),
  );
  return difference(
    records
      .filter(recording => !isRecordingUploaded(recording))
      .map(({ mediaKey }) => mediaKey),
    files.map(({ key }) => key),
  );
}

/** Downloads the file if the phone lacks it, and keeps it for use offline. */
export async function resolveRecordingClip(
  session: Session,
  { mediaKey, startMs, durationMs }: Recording,
): Promise<ClipSource> {
  const uri = await resolveMediaUri(session, mediaKey, { keepOffline: true });
  return { uri, startMs, endMs: startMs + durationMs };
}

/** Stores the audio and its record, and deletes the media of the recording that it replaces. */
export async function saveRecording(
  session: Session,
  scriptId: string,
  { line, audio, ...fields }: NewRecording,
): Promise<void> {
  const { userId, devices, store, outbox } = session;
  const collection = defineRecordings(scriptId, userId);
  const id = `${userId}_${line.id}`;
  const mediaKey = `${getRecordingKeyPrefix(userId, scriptId)}${devices.createId()}.${audio.extension}`;
  await getFileStore(session).moveIn(mediaKey, audio.uri);

  await store.loadCollection(collection);
  const previous = store.getCollection(collection).findRecord(id);
  // A retake must win even if this phone's clock is behind another's.
  const recordedAt = Math.max(
    Math.round(devices.clock.now()),
    (previous?.recordedAt ?? 0) + 1,
  );
  const subject = `your recording of “${truncate(line.text, { length: 60, omission: '…' })}”`;
  const createWrite = (changes: Partial<Recording>): NewOperation =>
    createWriteOperation(`Save ${subject}`, [
      createPatch(collection, id, { ...changes, recordedAt }, 'recordedAt'),
    ]);

  await outbox.enqueue(
    createWrite({
      ...fields,
      authorId: userId,
      lineId: line.id,
      mediaKey,
      uploadedKey: null,
      textHash: hashSpokenText(line),
      isDeleted: false,
    }),
    ...createUploadOperations(session, {
      key: mediaKey,
      summary: `Upload ${subject}`,
      followUps: [createWrite({ uploadedKey: mediaKey })],
    }),
  );
  if (previous && !previous.isDeleted) {
    await deleteMedia(session, previous.mediaKey);
  }
}

export async function deleteRecordings(
  session: Session,
  scriptId: string,
  recordings: readonly Recording[],
): Promise<void> {
  const collection = defineRecordings(scriptId, session.userId);
  const patches = recordings.map(({ id }) =>
    createPatch(collection, id, { isDeleted: true, readerName: null }),
  );
  await session.outbox.enqueue(
    ...chunk(patches, MAX_PATCHES_PER_WRITE).map(batch =>
      createWriteOperation('Delete recorded cues', batch),
    ),
  );
  for (const { mediaKey } of recordings) {
    await deleteMedia(session, mediaKey);
  }
}

export function setRecordingsShared(
  { userId, outbox }: Session,
  scriptId: string,
  isShared: boolean,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(
      `${isShared ? 'Share' : 'Stop sharing'} your recordings with the troupe`,
      [
        createPatch(defineRecordingShares(scriptId), userId, {
          authorId: userId,
          isShared,
        }),
      ],
    ),
  );
}
