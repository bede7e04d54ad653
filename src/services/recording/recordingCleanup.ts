import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import { mediaKeySchema, parseMediaKey } from '../../types/media';
import { findRecordingScriptId } from '../../types/recording';
import type { Script } from '../../types/script';
import { deleteMedia, isUploadOf } from '../media/mediaQueue';
import { canShareMedia, getFileStore } from '../media/mediaStores';
import {
  defineOwnedScripts,
  defineSharedScripts,
} from '../scripts/scriptCollections';
import type { Session } from '../session/Session';
import {
  defineRecordings,
  defineRecordingShares,
  listSharingAuthorIds,
} from './recordingCollections';

/** A member cannot tell a deleted script from an unshared one, which may come back. */
const ONLY_COPY_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const missingScriptsDefinition = {
  key: 'recordingsOfMissingScripts',
  schema: z.object({
    missingSince: z.record(z.string(), z.number()).default({}),
  }),
};

async function listKeysByScriptId(
  session: Session,
): Promise<Record<string, string[]>> {
  const keys = (await getFileStore(session).listFiles(''))
    .map(({ key }) => key)
    .filter(
      key =>
        mediaKeySchema.safeParse(key).success &&
        parseMediaKey(key).kind === 'recordings',
    );
  return groupBy(keys, key => findRecordingScriptId(parseMediaKey(key).name));
}

/** Deletes the files of recordings that were replaced, deleted or unshared on another phone. */
async function deleteUnreferencedFiles(
  session: Session,
  script: Script,
  keys: readonly string[],
): Promise<void> {
  const { userId, store, outbox } = session;
  const shares = await store.loadCollection(defineRecordingShares(script.id));
  const audibleAuthorIds = [
    userId,
    ...listSharingAuthorIds(script, shares.records),
  ];
  const keysByAuthorId = groupBy(keys, key => parseMediaKey(key).ownerId);
  for (const [authorId, authorKeys] of Object.entries(keysByAuthorId)) {
    const { isComplete, records } = await store.loadCollection(
      defineRecordings(script.id, authorId),
    );
    const referencedKeys = new Set<unknown>([
      ...(audibleAuthorIds.includes(authorId) ? records : []).map(
        ({ mediaKey }) => mediaKey,
      ),
      // A refused write shows no record, but can still be retried.
      ...outbox.operations
        .getState()
        .flatMap(({ patches }) => patches.map(({ fields }) => fields.mediaKey)),
    ]);
    for (const key of authorKeys.filter(
      other => isComplete && !referencedKeys.has(other),
    )) {
      await (authorId === userId
        ? deleteMedia(session, key)
        : getFileStore(session).deleteFile(key));
    }
  }
}

/** With `keepsOnlyCopies`, spares the account's recordings that the MediaStore does not have. */
async function deleteScriptFiles(
  session: Session,
  keys: readonly string[],
  keepsOnlyCopies: boolean,
): Promise<void> {
  for (const key of keys) {
    const isUploading = session.outbox.operations
      .getState()
      .some(operation => isUploadOf(key, operation));
    const isOnlyCopy =
      isUploading ||
      (!canShareMedia(session) &&
        parseMediaKey(key).ownerId === session.userId);
    if (!isOnlyCopy) {
      await getFileStore(session).deleteFile(key);
    } else if (!keepsOnlyCopies) {
      await deleteMedia(session, key);
    }
  }
}

async function deleteOrphanedFiles(
  session: Session,
  isStartUp: boolean,
): Promise<void> {
  const { userId, store, devices, localValues } = session;
  const keysByScriptId = await listKeysByScriptId(session);
  const owned = await store.loadCollection(defineOwnedScripts(userId));
  const shared = await store.loadCollection(defineSharedScripts(userId));
  const missingScripts = localValues.getValue(missingScriptsDefinition);
  await missingScripts.loaded;
  const now = devices.clock.now();
  const missingSince: Record<string, number> = {};

  for (const [scriptId, keys] of Object.entries(keysByScriptId)) {
    const script =
      owned.recordsById.get(scriptId) ?? shared.recordsById.get(scriptId);
    if (script) {
      // Later on, a file may be one whose record is about to be written.
      if (isStartUp) {
        await deleteUnreferencedFiles(session, script, keys);
      }
    } else if (
      store.getCollection(defineOwnedScripts(userId)).findRecord(scriptId)
        ?.isDeleted
    ) {
      await deleteScriptFiles(session, keys, false);
    } else if (owned.isComplete && shared.isComplete) {
      const since =
        missingScripts.state.getState().value.missingSince[scriptId] ?? now;
      missingSince[scriptId] = since;
      await deleteScriptFiles(
        session,
        keys,
        now - since < ONLY_COPY_RETENTION_MS,
      );
    }
  }
  await missingScripts.update({ missingSince });
}

/** Deletes orphaned recording files at start-up, and whenever a script leaves the library. */
export function startRecordingCleanup(session: Session): Unsubscribe {
  let lastCleanup = Promise.resolve();
  const queueCleanup = (isStartUp: boolean): void => {
    // After a failure, the next start finds the same files.
    lastCleanup = lastCleanup
      .then(() => deleteOrphanedFiles(session, isStartUp))
      .catch(() => undefined);
  };
  queueCleanup(true);
  const stopCallbacks = [defineOwnedScripts, defineSharedScripts].map(
    defineScripts =>
      session.store
        .getCollection(defineScripts(session.userId))
        .state.subscribe((current, previous) => {
          if (previous.records.some(({ id }) => !current.recordsById.has(id))) {
            queueCleanup(false);
          }
        }),
  );
  return () => stopCallbacks.forEach(stop => stop());
}
