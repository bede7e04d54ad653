import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import union from 'lodash/union';
import { Readable } from 'node:stream';
import { postSchema, type TimelineEntry } from '../../../src/types/post';
import { parseSnapshot } from '../shared/documents';
import {
  isPostAudience,
  queryLivePosts,
  readRelationships,
} from './relationships';

const ENTRIES_PER_TRANSACTION = 100;
const CONCURRENT_TRANSACTION_COUNT = 10;
/** How many of an author's earlier posts a new follower's timeline receives. */
const BACKFILL_POST_COUNT = 50;

/** Derives each entry from the current documents, so the order and repetition of calls do not matter. */
function writeEntries(
  firestore: Firestore,
  authorId: string,
  readerIds: string[],
  postIds: string[],
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...postIds.map(postId => firestore.doc(`posts/${postId}`)),
    );
    const relationships = await readRelationships(
      firestore,
      readerIds.map(readerId => ({ readerId, authorId })),
      transaction,
    );
    for (const snapshot of snapshots) {
      const post = parseSnapshot(snapshot, postSchema);
      for (const relationship of relationships) {
        const reference = firestore.doc(
          `users/${relationship.readerId}/timeline/${snapshot.id}`,
        );
        if (
          post?.authorId === authorId &&
          post.publishedAt !== null &&
          relationship.followStatus !== null &&
          isPostAudience(post, relationship)
        ) {
          transaction.set(reference, {
            postId: post.id,
            authorId,
            publishedAt: post.publishedAt,
            postUpdatedAt: post.updatedAt,
          } satisfies TimelineEntry);
        } else {
          transaction.delete(reference);
        }
      }
    }
  });
}

/** Streams `query`, so that memory holds ids and no snapshots. */
function collectIds(
  query: Query,
  getId: (snapshot: QueryDocumentSnapshot) => string,
): Promise<string[]> {
  return Readable.from(query.stream()).map(getId).toArray();
}

/** Updates one post in every timeline that has it or should have it. */
export async function refreshPostEntries(
  firestore: Firestore,
  authorId: string,
  postId: string,
): Promise<void> {
  const [followerIds, timelineOwnerIds] = await Promise.all([
    collectIds(
      firestore
        .collection('follows')
        .where('followeeId', '==', authorId)
        .select('followerId'),
      follow => follow.get('followerId'),
    ),
    collectIds(
      firestore
        .collectionGroup('timeline')
        .where('postId', '==', postId)
        .select(),
      entry => entry.ref.parent.parent!.id,
    ),
  ]);
  const batches = chunk(
    union(followerIds, timelineOwnerIds),
    ENTRIES_PER_TRANSACTION,
  );
  for (const concurrentBatches of chunk(
    batches,
    CONCURRENT_TRANSACTION_COUNT,
  )) {
    await Promise.all(
      concurrentBatches.map(readerIds =>
        writeEntries(firestore, authorId, readerIds, [postId]),
      ),
    );
  }
}

/** Updates one author's posts in one reader's timeline. */
export async function refreshAuthorEntries(
  firestore: Firestore,
  authorId: string,
  readerId: string,
): Promise<void> {
  const [posts, entries] = await Promise.all([
    queryLivePosts(firestore, ['contacts', 'public'])
      .where('authorId', '==', authorId)
      .limit(BACKFILL_POST_COUNT)
      .select()
      .get(),
    firestore
      .collection(`users/${readerId}/timeline`)
      .where('authorId', '==', authorId)
      .get(),
  ]);
  const postIds = union(
    posts.docs.map(({ id }) => id),
    entries.docs.map(({ id }) => id),
  );
  for (const batch of chunk(postIds, ENTRIES_PER_TRANSACTION)) {
    await writeEntries(firestore, authorId, [readerId], batch);
  }
}
