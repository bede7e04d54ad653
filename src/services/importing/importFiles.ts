import memoize from 'lodash/memoize';
import { z } from 'zod';
import type { StoredFile } from '../../device/mediaDevices';
import { createMediaKey } from '../../types/media';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';

const unfinishedImportSchema = z.object({
  id: z.string(),
  title: z.string(),
  draftOfScriptId: z.string().optional(),
  originalKeys: z.array(z.string()),
});
export type UnfinishedImport = z.infer<typeof unfinishedImportSchema>;

const importIndexSchema = z.object({
  /** The Photos screen's pages, in order. */
  photoKeys: z.array(z.string()).default([]),
  unfinishedImports: z.array(unfinishedImportSchema).default([]),
});
/** Refers to every file of the `imports` kind that is in use. */
export type ImportIndex = z.infer<typeof importIndexSchema>;

export const importIndexDefinition = {
  key: 'importIndex',
  schema: importIndexSchema,
};

/** Call it inside `enqueueFileTask`, which waits for the index to load. */
export function readImportIndex({ localValues }: Session): ImportIndex {
  return localValues.getValue(importIndexDefinition).state.getState().value;
}

export function updateImportIndex(
  { localValues }: Session,
  fields: Partial<ImportIndex>,
): Promise<void> {
  return localValues.getValue(importIndexDefinition).update(fields);
}

export function getPreviewKey({ userId }: Session, importId: string): string {
  return createMediaKey(userId, 'imports', `${importId}.json`);
}

export function createOriginalKey({ userId, devices }: Session): string {
  // On iOS, Image appends .png to a file URI that has no extension.
  return createMediaKey(userId, 'imports', `${devices.createId()}.import`);
}

export function listImportFiles(session: Session): Promise<StoredFile[]> {
  return getFileStore(session).listFiles(`${session.userId}/imports/`);
}

/** Keeps the order of `keys`, and omits missing files. */
export async function findFiles(
  session: Session,
  keys: readonly string[],
): Promise<StoredFile[]> {
  const files = await Promise.all(
    keys.map(key => getFileStore(session).findFile(key)),
  );
  return files.filter(file => file !== null);
}

const getTaskQueue = memoize((_session: Session) => ({
  lastTask: Promise.resolve<unknown>(undefined),
}));
getTaskQueue.cache = new WeakMap();

/** Runs tasks in order, so that cleanup never sees a file whose index entry is still to come. */
export function enqueueFileTask<Result>(
  session: Session,
  task: () => Promise<Result>,
): Promise<Result> {
  const queue = getTaskQueue(session);
  const { loaded } = session.localValues.getValue(importIndexDefinition);
  const result = Promise.all([queue.lastTask, loaded]).then(task);
  queue.lastTask = result.catch(() => undefined);
  return result;
}

export function deleteUnusedImportFiles(session: Session): Promise<void> {
  return enqueueFileTask(session, async () => {
    const files = await listImportFiles(session);
    const { photoKeys, unfinishedImports } = readImportIndex(session);
    const usedKeys = new Set([
      ...photoKeys,
      ...unfinishedImports.map(({ id }) => getPreviewKey(session, id)),
      ...unfinishedImports.flatMap(({ originalKeys }) => originalKeys),
    ]);
    await Promise.all(
      files
        .filter(({ key }) => !usedKeys.has(key))
        .map(({ key }) => getFileStore(session).deleteFile(key)),
    );
  });
}
