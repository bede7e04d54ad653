import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {
  readMarkerSchema,
  type Comment,
  type ReadMarker,
} from '../../types/comment';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
} from '../sync/operations';
import type { CommentTarget } from './comments';

/** Keeps read markers from delaying comments and edits. */
const READ_MARKER_QUEUE = 'readMarkers';

export interface CommentThread extends CommentTarget {
  id: string;
  /** Oldest first. */
  comments: readonly Comment[];
  unreadComments: readonly Comment[];
}

export function defineReadMarkers(
  userId: string,
): CollectionDefinition<ReadMarker> {
  return {
    key: 'readMarkers',
    query: { path: `users/${userId}/readMarkers` },
    schema: readMarkerSchema,
  };
}

/** Groups comments by line. The thread with the latest comment comes first. */
export function groupThreads(
  allComments: readonly Comment[],
  markersById: ReadonlyMap<string, ReadMarker>,
  userId: string,
): CommentThread[] {
  const latestFirst = sortBy(allComments, [
    ({ publishedAt }) => publishedAt ?? Infinity,
    'createdAt',
  ]).reverse();
  const groups = groupBy(
    latestFirst,
    ({ scriptId, lineId }) => `${scriptId}_${lineId}`,
  );
  return Object.entries(groups).map(([id, group]) => {
    const comments = group.reverse();
    const { troupeId, scriptId, lineId } = comments[0]!;
    const readUntil = markersById.get(id)?.readUntil ?? 0;
    const unreadComments = comments.filter(
      ({ authorId, publishedAt }) =>
        authorId !== userId && (publishedAt ?? 0) > readUntil,
    );
    return { id, troupeId, scriptId, lineId, comments, unreadComments };
  });
}

export function markThreadsRead(
  { userId, outbox }: Session,
  threads: readonly CommentThread[],
): Promise<void> {
  const operations = threads.flatMap(({ id, unreadComments }) => {
    const readUntil = unreadComments.at(-1)?.publishedAt;
    if (!readUntil) {
      return [];
    }
    const patch = createPatch(
      defineReadMarkers(userId),
      id,
      { readUntil },
      'readUntil',
    );
    return {
      ...createWriteOperation('Mark feedback as read', [patch]),
      queue: READ_MARKER_QUEUE,
    };
  });
  return outbox.enqueue(...operations);
}
