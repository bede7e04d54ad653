import {
  blockSchema,
  followSchema,
  getPairId,
  type Block,
  type Follow,
} from '../../types/people';
import { postSchema, type Post } from '../../types/post';
import { hideSchema, type Hide } from '../../types/report';
import type { DocumentQuery, QueryFilter } from '../backend/Backend';
import type { CollectionDefinition } from '../sync/operations';

export type ConnectionList = 'requests' | 'followers' | 'following';

export function defineOwnPosts(userId: string): CollectionDefinition<Post> {
  return {
    key: 'posts',
    query: { path: 'posts', filters: [['authorId', '==', userId]] },
    schema: postSchema,
  };
}

/** One follow, so that a button costs one read however many people the user follows. */
export function defineFollow(
  userId: string,
  followeeId: string,
): CollectionDefinition<Follow> {
  return {
    key: `follows/${followeeId}`,
    query: { path: 'follows', documentId: getPairId(userId, followeeId) },
    schema: followSchema,
    mode: 'snapshot',
  };
}

export function defineBlocks(userId: string): CollectionDefinition<Block> {
  return {
    key: 'blocks',
    query: { path: 'blocks', filters: [['blockerId', '==', userId]] },
    schema: blockSchema,
    mode: 'snapshot',
  };
}

export function defineHides(userId: string): CollectionDefinition<Hide> {
  return {
    key: 'hides',
    query: { path: `users/${userId}/hides` },
    schema: hideSchema,
  };
}

// The results of the queries below are never stored on the phone.

export function createTimelineQuery(userId: string): DocumentQuery {
  return { path: `users/${userId}/timeline`, orderBy: ['publishedAt', 'desc'] };
}

/** The rules deny the whole query unless the reader may see everything that it can match. */
export function createProfilePostsQuery(
  authorId: string,
  isContact: boolean,
): DocumentQuery {
  return {
    path: 'posts',
    filters: [
      ['authorId', '==', authorId],
      ['status', '==', 'live'],
      ['isDeleted', '==', false],
      ['visibility', 'in', isContact ? ['contacts', 'public'] : ['public']],
    ],
    orderBy: ['publishedAt', 'desc'],
  };
}

export function createConnectionsQuery(
  userId: string,
  list: ConnectionList,
): DocumentQuery {
  const filters: QueryFilter[] =
    list === 'following'
      ? [['followerId', '==', userId]]
      : [
          ['followeeId', '==', userId],
          ['status', '==', list === 'requests' ? 'pending' : 'accepted'],
        ];
  return {
    path: 'follows',
    filters: [...filters, ['isDeleted', '==', false]],
    orderBy: ['createdAt', 'desc'],
  };
}
