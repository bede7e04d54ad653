import {
  recordingSchema,
  recordingShareSchema,
  type Recording,
  type RecordingShare,
} from '../../types/recording';
import type { Script } from '../../types/script';
import type { CollectionDefinition } from '../sync/operations';

/** One query per author, because the rules check that author's share document. */
export function defineRecordings(
  scriptId: string,
  authorId: string,
): CollectionDefinition<Recording> {
  const path = `scripts/${scriptId}/recordings`;
  return {
    key: `${path}/${authorId}`,
    query: { path, filters: [['authorId', '==', authorId]] },
    schema: recordingSchema,
  };
}

export function defineRecordingShares(
  scriptId: string,
): CollectionDefinition<RecordingShare> {
  const path = `scripts/${scriptId}/recordingShares`;
  return { key: path, query: { path }, schema: recordingShareSchema };
}

/** The script's current readers who share their recordings. */
export function listSharingAuthorIds(
  { ownerId, memberIds }: Script,
  shares: readonly RecordingShare[],
): string[] {
  return shares
    .filter(
      ({ id, isShared }) =>
        isShared && (id === ownerId || memberIds.includes(id)),
    )
    .map(({ id }) => id);
}
