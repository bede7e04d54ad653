import { collection, getDocs, orderBy, query, where } from 'firebase/firestore';
import { createMediaContext } from '../../dev/functions/createMediaContext';
import { createSignMediaUrl } from '../../functions/src/media/signMediaUrl';
import {
  createAccount,
  createBlockDocument,
  createFollowDocument,
  createLivePost,
  createPostFields,
  openIsolatedProject,
} from '../support/feed';
import { isAllowed, setUpRules } from '../support/rules';

const VISIBILITIES = ['private', 'contacts', 'public'];
const STATUSES = ['live', 'unpublished', 'hidden', 'removed', 'deleted'];
const POSTS = VISIBILITIES.flatMap(visibility =>
  STATUSES.map(status => ({
    id: `${visibility}-${status}`,
    visibility,
    status,
  })),
);
const ACCEPTED_FOLLOW = createFollowDocument('reader', 'author');

// No trigger runs in this project, so each block still has an accepted follow beside it.
const RELATIONSHIPS = [
  {
    name: 'the author',
    readerId: 'author',
    expectedIds: POSTS.map(({ id }) => id),
  },
  {
    name: 'an accepted follower',
    documents: ACCEPTED_FOLLOW,
    expectedIds: ['contacts-live', 'public-live'],
  },
  {
    name: 'a pending follower',
    documents: createFollowDocument('reader', 'author', { status: 'pending' }),
    expectedIds: ['public-live'],
  },
  { name: 'a stranger', expectedIds: ['public-live'] },
  {
    name: 'someone whom the author follows',
    documents: createFollowDocument('author', 'reader'),
    expectedIds: ['public-live'],
  },
  {
    name: 'someone whom the author blocked',
    documents: {
      ...ACCEPTED_FOLLOW,
      ...createBlockDocument('author', 'reader'),
    },
    expectedIds: [],
  },
  {
    name: 'someone who blocked the author',
    documents: {
      ...ACCEPTED_FOLLOW,
      ...createBlockDocument('reader', 'author'),
    },
    expectedIds: [],
  },
  {
    name: 'someone whom the author unblocked',
    documents: createBlockDocument('author', 'reader', true),
    expectedIds: ['public-live'],
  },
  {
    name: 'a follower of an account that is being deleted',
    documents: {
      ...ACCEPTED_FOLLOW,
      'users/author': createAccount('deleting'),
    },
    expectedIds: [],
  },
  {
    name: 'a follower whose own account is being deleted',
    documents: {
      ...ACCEPTED_FOLLOW,
      'users/reader': createAccount('deleting'),
    },
    expectedIds: [],
  },
  { name: 'a signed-out visitor', readerId: null, expectedIds: [] },
];

const { canRead, getDatabase, seedDocuments } = setUpRules([]);
let project;

beforeAll(() => {
  project = openIsolatedProject(getDatabase(null).app.options.projectId);
});
afterAll(() => project.close());

function createPost({ id, visibility, status }) {
  if (status === 'unpublished') {
    return { ...createPostFields('author', id), visibility };
  }
  const fields = status === 'deleted' ? { isDeleted: true } : { status };
  return createLivePost('author', id, { visibility, ...fields });
}

/** Runs the narrowest query that matches the post. */
function canQuery(readerId, post) {
  const fields = createPost(post);
  const filters = ['authorId', 'visibility', 'status', 'isDeleted']
    .filter(name => name in fields)
    .map(name => where(name, '==', fields[name]));
  return isAllowed(
    getDocs(query(collection(getDatabase(readerId), 'posts'), ...filters)),
  );
}

function canSignUrl(readerId, key) {
  const context = {
    firestore: project.firestore,
    now: Date.now,
    ...createMediaContext(),
  };
  return createSignMediaUrl(context as never)
    .run({
      data: { method: 'GET', key },
      auth: readerId && { uid: readerId, token: {} },
    } as never)
    .then(
      () => true,
      error => {
        expect(['failed-precondition', 'unauthenticated']).toContain(
          error.code,
        );
        return false;
      },
    );
}

async function listAllowedIds(isAllowedPost) {
  const flags = await Promise.all(POSTS.map(isAllowedPost));
  return POSTS.filter((_, index) => flags[index]).map(({ id }) => id);
}

beforeEach(() =>
  seedDocuments({
    'users/author': createAccount('active'),
    'users/reader': createAccount('active'),
    ...Object.fromEntries(
      POSTS.map(post => [`posts/${post.id}`, createPost(post)]),
    ),
  }),
);

test.each(RELATIONSHIPS)(
  'direct reads, queries and signed URLs give $name exactly the expected posts',
  async ({ readerId = 'reader', documents = {}, expectedIds }) => {
    await seedDocuments(documents);

    expect({
      directReads: await listAllowedIds(({ id }) =>
        canRead(readerId, `posts/${id}`),
      ),
      queries: await listAllowedIds(post => canQuery(readerId, post)),
      signedUrls: await listAllowedIds(post =>
        canSignUrl(readerId, createPost(post).mediaKey),
      ),
    }).toEqual({
      directReads: expectedIds,
      queries: expectedIds,
      signedUrls: expectedIds,
    });
  },
);

test('a query that could match a post outside the audience is denied', async () => {
  await seedDocuments(ACCEPTED_FOLLOW);
  const filters = [
    where('authorId', '==', 'author'),
    where('status', '==', 'live'),
    where('isDeleted', '==', false),
    where('visibility', 'in', ['contacts', 'public']),
  ];
  const canRun = constraints =>
    isAllowed(
      getDocs(
        query(
          collection(getDatabase('reader'), 'posts'),
          ...constraints,
          orderBy('publishedAt', 'desc'),
        ),
      ),
    );

  expect(await canRun(filters)).toBe(true);
  for (const omitted of filters) {
    expect(await canRun(filters.filter(filter => filter !== omitted))).toBe(
      false,
    );
  }
});

test('the posts of an account without a document are unreadable', async () => {
  await project.firestore.doc('users/author').delete();

  expect(await canRead('reader', 'posts/public-live')).toBe(false);
  expect(await canSignUrl('reader', 'author/posts/public-live.jpg')).toBe(
    false,
  );
});

test('a public post unlocks only its own media key', async () => {
  expect(await canSignUrl('reader', 'author/posts/public-live.mp4')).toBe(
    false,
  );
});

test('only the current avatar of an active account is signed', async () => {
  await seedDocuments({
    'profiles/author': { avatarKey: 'author/avatars/new.jpg' },
  });
  expect(await canSignUrl('reader', 'author/avatars/new.jpg')).toBe(true);
  expect(await canSignUrl('reader', 'author/avatars/old.jpg')).toBe(false);

  await seedDocuments({ 'users/author': createAccount('deleting') });
  expect(await canSignUrl('reader', 'author/avatars/new.jpg')).toBe(false);
});
