import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { getPairId, type Follow } from '../../../src/types/people';
import type { Post, Visibility } from '../../../src/types/post';

interface UserPair {
  readerId: string;
  authorId: string;
}

interface Relationship extends UserPair {
  /** Both accounts are active, and neither has blocked the other. */
  isReachable: boolean;
  /** The reader's follow of the author. */
  followStatus: Follow['status'] | null;
}

function listPaths({ readerId, authorId }: UserPair): string[] {
  return [
    `users/${readerId}`,
    `users/${authorId}`,
    `blocks/${getPairId(readerId, authorId)}`,
    `blocks/${getPairId(authorId, readerId)}`,
    `follows/${getPairId(readerId, authorId)}`,
  ];
}

/** Reads every pair in one request, inside `transaction` if there is one. */
export async function readRelationships(
  firestore: Firestore,
  pairs: readonly UserPair[],
  transaction?: Transaction,
): Promise<Relationship[]> {
  if (pairs.length === 0) {
    return [];
  }
  const references = [...new Set(pairs.flatMap(listPaths))].map(path =>
    firestore.doc(path),
  );
  const snapshots = await (transaction ?? firestore).getAll(...references);
  const documents = new Map(
    snapshots
      .filter(snapshot => snapshot.exists && !snapshot.get('isDeleted'))
      .map(snapshot => [snapshot.ref.path, snapshot]),
  );
  return pairs.map(pair => {
    const [reader, author, blockByReader, blockByAuthor, follow] = listPaths(
      pair,
    ).map(path => documents.get(path));
    return {
      ...pair,
      isReachable:
        [reader, author].every(user => user?.get('status') === 'active') &&
        !blockByReader &&
        !blockByAuthor,
      followStatus: follow ? (follow.get('status') ?? 'pending') : null,
    };
  });
}

/** For a reader who is not the author. firestore.rules has the same function. */
export function isPostAudience(
  { status, isDeleted, visibility }: Post,
  { isReachable, followStatus }: Relationship,
): boolean {
  const isInScope =
    visibility === 'public' ||
    (visibility === 'contacts' && followStatus === 'accepted');
  return status === 'live' && !isDeleted && isInScope && isReachable;
}

/** Newest first. */
export function queryLivePosts(
  firestore: Firestore,
  visibilities: Visibility[],
): Query {
  return firestore
    .collection('posts')
    .where('status', '==', 'live')
    .where('isDeleted', '==', false)
    .where('visibility', 'in', visibilities)
    .orderBy('publishedAt', 'desc');
}
