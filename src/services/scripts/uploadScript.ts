import chunk from 'lodash/chunk';
import { AppError } from '../../types/errors';
import { completeScriptUploadCallable } from '../../types/scriptEdits';
import type { Session } from '../session/Session';
import { StallError, isRefusal } from '../sync/operationErrors';
import type { NewOperation, Operation, Patch } from '../sync/operations';
import { defineScriptContent } from './scriptCollections';

export const UPLOAD_OPERATION_TYPE = 'uploadScript';

/** Keeps a batch of the longest lines under Firestore's 10 MiB request limit. */
const UPLOAD_BATCH_SIZE = 150;

export function createUploadOperation(
  title: string,
  scriptPatch: Patch,
): NewOperation {
  return {
    type: UPLOAD_OPERATION_TYPE,
    summary: `Back up “${title}”`,
    payload: null,
    patches: [scriptPatch],
  };
}

async function sendScript(
  { backend, store }: Session,
  scriptPatch: Patch,
): Promise<void> {
  const scriptId = scriptPatch.id;
  const parts = await Promise.all(
    Object.values(defineScriptContent(scriptId)).map(
      async ({ key, query }) => ({
        path: query.path,
        cache: await store.loadCache(key),
      }),
    ),
  );

  const [serverScript] = await backend.read({
    path: scriptPatch.path,
    documentId: scriptId,
  });
  if (!serverScript?.isUploaded) {
    if (parts.some(({ cache }) => cache.cursor === null)) {
      throw new AppError(
        'script-corrupt',
        `The cache of scriptId ${scriptId} is incomplete`,
        'The copy on this phone is damaged. Import the script again.',
      );
    }
    if (!serverScript) {
      await backend.write([scriptPatch]);
    }
    for (const { path, cache } of parts) {
      for (const documents of chunk(cache.listDocuments(), UPLOAD_BATCH_SIZE)) {
        // Batches are atomic and ordered, so a resumed upload skips those that arrived.
        const isUploaded =
          serverScript !== undefined &&
          (await backend.read({ path, documentId: documents.at(-1)!.id }))
            .length > 0;
        if (!isUploaded) {
          await backend.write(
            documents.map(({ id, ...fields }) => ({ path, id, fields })),
          );
        }
      }
    }
  }

  const { uploadedAt } = await backend.call(completeScriptUploadCallable, {
    scriptId,
  });
  // Advancing the cursors saves this phone from downloading what it just uploaded.
  for (const { cache } of parts.filter(part => part.cache.cursor === 0)) {
    await cache.applyChanges([], { cursor: uploadedAt });
  }
}

/** Uploads the script as imported. Later edits follow it in the queue. */
export async function uploadScript(
  session: Session,
  { patches: [scriptPatch] }: Operation,
): Promise<void> {
  if (!scriptPatch) {
    throw new Error('uploadScript expects the script document in patches[0]');
  }
  await sendScript(session, scriptPatch).catch((error: unknown) => {
    // A refusal would hide the only copy of the script, and fail its later edits.
    throw isRefusal(error)
      ? new StallError(error.message, error.userMessage)
      : error;
  });
}
