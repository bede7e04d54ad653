import { syncedRecordSchema, type SyncedRecord } from '../../types/records';
import { revisionSchema, type Revision } from '../../types/scriptEdits';
import { changeLine, type LineChange } from '../editing/lineChanges';
import { defineScriptContent } from '../scripts/scriptCollections';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
} from '../sync/operations';

/** The user's texts that another person's concurrent edit or cut displaced. */
export function defineConflictRevisions(
  userId: string,
  scriptId: string,
): CollectionDefinition<Revision> {
  return {
    key: `scripts/${scriptId}/conflictRevisions`,
    query: {
      path: `scripts/${scriptId}/revisions`,
      filters: [
        ['authorId', '==', userId],
        ['reason', 'in', ['conflict', 'cut']],
      ],
    },
    schema: revisionSchema,
  };
}

/** Keyed by revision id. */
export function defineDismissedNotices(
  userId: string,
): CollectionDefinition<SyncedRecord> {
  return {
    key: 'dismissedNotices',
    query: { path: `users/${userId}/dismissedNotices` },
    schema: syncedRecordSchema,
  };
}

export function dismissNotices(
  { userId, outbox }: Session,
  revisions: readonly Revision[],
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(
      'Dismiss a notice',
      revisions.map(({ id }) =>
        createPatch(defineDismissedNotices(userId), id, {}),
      ),
    ),
  );
}

/** Builds the change that puts the revision's text back, and the line too if it is cut. */
export function restoreRevision(
  { store }: Session,
  scriptId: string,
  { lineId, text }: Revision,
): LineChange {
  const line = store
    .getCollection(defineScriptContent(scriptId).lines)
    .findRecord(lineId);
  if (!line) {
    throw new Error(`lineId ${lineId} is not in the store`);
  }
  return changeLine(line, {
    text,
    ...(line.isDeleted && { isDeleted: false }),
  });
}
