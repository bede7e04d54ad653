import { readFileSync } from 'node:fs';
import { queryLivePosts } from '../../../functions/src/feed/relationships';
import {
  createConnectionsQuery,
  createProfilePostsQuery,
  defineOwnPosts,
} from '../../../src/services/feed/feedQueries';

const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

/** Records the Admin SDK calls of `buildQuery` in the form of the app's queries. */
function recordServerQuery(buildQuery) {
  const query = { path: '', filters: [], orderBy: [] };
  const createStep =
    record =>
    (...args) => {
      record(args);
      return builder;
    };
  const builder = {
    collection: createStep(([path]) => Object.assign(query, { path })),
    where: createStep(filter => query.filters.push(filter)),
    orderBy: createStep(orderBy => Object.assign(query, { orderBy })),
  };
  buildQuery(builder);
  return query;
}

// The emulator runs any query, so only production would report a missing index.
test.each(
  Object.entries({
    'own posts': {
      ...defineOwnPosts('ana').query,
      orderBy: ['updatedAt', 'asc'],
    },
    'profile posts': createProfilePostsQuery('ana', true),
    requests: createConnectionsQuery('ana', 'requests'),
    followers: createConnectionsQuery('ana', 'followers'),
    following: createConnectionsQuery('ana', 'following'),
    suggestions: recordServerQuery(firestore =>
      queryLivePosts(firestore, ['public']),
    ),
    backfill: recordServerQuery(firestore =>
      queryLivePosts(firestore, ['public']).where('authorId', '==', 'ana'),
    ),
  }),
)('the %s query has its composite index', (_, { path, filters, orderBy }) => {
  const declaredIndexes = indexes.map(({ collectionGroup, fields }) => ({
    path: collectionGroup,
    filterFields: new Set(fields.slice(0, -1).map(field => field.fieldPath)),
    orderBy: [
      fields.at(-1).fieldPath,
      fields.at(-1).order === 'ASCENDING' ? 'asc' : 'desc',
    ],
  }));
  expect(declaredIndexes).toContainEqual({
    path,
    filterFields: new Set(filters.map(([field]) => field)),
    orderBy,
  });
});
