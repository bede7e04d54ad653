import omitBy from 'lodash/omitBy';
import { z } from 'zod';
import type { UploadOptions } from '../../device/mediaDevices';
import { hasErrorCode } from '../../types/errors';
import { mediaKeySchema, parseMediaKey } from '../../types/media';
import type { OperationHandler, Session } from '../session/Session';
import {
  operationSchema,
  type NewOperation,
  type Operation,
} from '../sync/operations';
import {
  canShareMedia,
  getFileStore,
  getMediaStore,
  getStoredFile,
} from './mediaStores';
import { getTransfers } from './transfers';

const UPLOAD_TYPE = 'uploadMedia';
const DELETE_TYPE = 'deleteMedia';

const keyPayloadSchema = z.object({ key: mediaKeySchema });
const uploadPayloadSchema = keyPayloadSchema.extend({
  followUps: z.array(
    operationSchema
      .omit({ sequence: true, refusal: true })
      .partial({ queue: true }),
  ),
});

interface Upload {
  /** A file in the account's FileStore. */
  key: string;
  /** What the user sees if the upload is refused. */
  summary: string;
  /** Queued, at least once, after the upload succeeds. */
  followUps?: NewOperation[];
}

/** Each kind has its own queue, so that a long take does not delay a cue recording. */
function getQueueName(key: string): string {
  return `media/${parseMediaKey(key).kind}`;
}

export function isUploadOf(key: string, { type, payload }: Operation): boolean {
  return (
    type === UPLOAD_TYPE &&
    keyPayloadSchema.safeParse(payload).data?.key === key
  );
}

/** For one `enqueue` with the write of the file's record. Empty without a MediaStore. */
export function createUploadOperations(
  session: Session,
  { key, summary, followUps = [] }: Upload,
): NewOperation[] {
  const operation = {
    type: UPLOAD_TYPE,
    queue: getQueueName(key),
    summary,
    payload: { key, followUps },
    patches: [],
  };
  return canShareMedia(session) ? [operation] : [];
}

/** Cancels the upload of the account's own `key`, and deletes it from the phone and the MediaStore. */
export async function deleteMedia(
  session: Session,
  key: string,
): Promise<void> {
  const { outbox } = session;
  getTransfers(session).uploadControllers.get(key)?.abort();
  for (const operation of outbox.operations.getState()) {
    if (isUploadOf(key, operation)) {
      await outbox.remove(operation);
    }
  }
  if (canShareMedia(session)) {
    await outbox.enqueue({
      type: DELETE_TYPE,
      queue: getQueueName(key),
      summary: 'Delete an uploaded file',
      payload: { key },
      patches: [],
    });
  }
  await getFileStore(session).deleteFile(key);
}

/** A key is written once, so `media-exists` means that an earlier attempt arrived. */
async function putFile(
  session: Session,
  key: string,
  options: UploadOptions,
): Promise<void> {
  try {
    await getMediaStore(session)?.put(
      key,
      await getStoredFile(session, key),
      options,
    );
  } catch (error) {
    if (!hasErrorCode(error, 'media-exists')) {
      throw error;
    }
  }
}

const uploadMedia: OperationHandler = async (session, { payload }) => {
  const { key, followUps } = uploadPayloadSchema.parse(payload);
  const { uploadFractions, uploadControllers } = getTransfers(session);
  const controller = new AbortController();
  const { signal } = controller;
  uploadControllers.set(key, controller);
  try {
    await putFile(session, key, {
      signal,
      onProgress: fraction => uploadFractions.setState({ [key]: fraction }),
    });
    if (canShareMedia(session) && !signal.aborted && followUps.length > 0) {
      await session.outbox.enqueue(...followUps);
    }
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  } finally {
    uploadControllers.delete(key);
    uploadFractions.setState(
      fractions => omitBy(fractions, (_, otherKey) => otherKey === key),
      true,
    );
  }
};

export const mediaOperationHandlers: Record<string, OperationHandler> = {
  [UPLOAD_TYPE]: uploadMedia,
  [DELETE_TYPE]: async (session, { payload }) =>
    getMediaStore(session)?.delete(keyPayloadSchema.parse(payload).key),
};
