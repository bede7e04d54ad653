import fc from 'fast-check';
import {
  createAccount,
  createBlockDocument,
  createFollowDocument,
  createLivePost,
  createPostFields,
} from '../support/feed';
import { FeedServer } from '../support/feedServer';

const FOLLOW_REQUEST = {
  'follows/reader_author': {
    followerId: 'reader',
    followeeId: 'author',
    isDeleted: false,
    createdAt: 1,
  },
};
const UNFOLLOW = createFollowDocument('reader', 'author', {
  status: 'pending',
  isDeleted: true,
});

let server: FeedServer;

beforeEach(async () => {
  server = new FeedServer();
  await server.addUsers(['author', 'reader']);
  await server.seedDocuments({
    'posts/private': createLivePost('author', 'private', {
      visibility: 'private',
    }),
    'posts/contacts': createLivePost('author', 'contacts', {
      visibility: 'contacts',
    }),
    'posts/public': createLivePost('author', 'public'),
  });
  await server.writeDocuments(FOLLOW_REQUEST);
  await server.deliverEvents();
});
afterEach(() => server.close());

const answerRequest = (name: string) =>
  server.callAs('author', name, { followerId: 'reader' });

async function listSettledTimeline(reorder?) {
  await server.deliverEvents(reorder);
  return server.listIds('users/reader/timeline');
}

test('a pending follower gets a pointer, with no content, to each public post', async () => {
  expect(await listSettledTimeline()).toEqual(['public']);
  expect(await server.readDocument('users/reader/timeline/public')).toEqual({
    postId: 'public',
    authorId: 'author',
    publishedAt: expect.any(Number),
    postUpdatedAt: expect.any(Number),
  });
});

test('acceptance adds contacts posts, and removal takes every post away', async () => {
  await answerRequest('acceptFollower');
  expect(await listSettledTimeline()).toEqual(['contacts', 'public']);

  await answerRequest('removeFollower');
  expect(await listSettledTimeline()).toEqual([]);
});

test.each([
  ['an unfollow', UNFOLLOW],
  ['a block', createBlockDocument('reader', 'author')],
])(
  'a request cannot be accepted after %s, even before its trigger runs',
  async (_, documents) => {
    await server.writeDocuments(documents);
    await expect(answerRequest('acceptFollower')).rejects.toMatchObject({
      details: { refusal: 'request-unavailable' },
    });
  },
);

test('a post is published only once it is uploaded', async () => {
  await server.writeDocuments({
    'posts/new': { ...createPostFields('author', 'new'), isUploaded: false },
  });
  expect(await listSettledTimeline()).toEqual(['public']);

  await server.writeDocuments({ 'posts/new': { isUploaded: true } });
  expect(await listSettledTimeline()).toEqual(['new', 'public']);
});

test('deleting a post removes its entries and its hosted file', async () => {
  await server.writeDocuments({ 'posts/public': { isDeleted: true } });
  expect(await listSettledTimeline()).toEqual([]);
  expect(server.deletedMediaKeys).toEqual(['author/posts/public.jpg']);
});

test('a block removes the follows both ways, even if it is undone before its trigger runs', async () => {
  await server.writeDocuments(createFollowDocument('author', 'reader'));
  await server.writeDocuments(createBlockDocument('author', 'reader'));
  await server.writeDocuments(createBlockDocument('author', 'reader', true));

  expect(await listSettledTimeline(events => events.reverse())).toEqual([]);
  expect(await server.listIds('follows')).toEqual([]);
});

test('a repeated block event spares a follow that was made after the unblock', async () => {
  const deliveredEvents = [];
  await server.writeDocuments(createBlockDocument('author', 'reader'));
  await server.deliverEvents(events => {
    deliveredEvents.push(...events);
    return events;
  });
  await server.writeDocuments({
    ...createBlockDocument('author', 'reader', true),
    ...FOLLOW_REQUEST,
  });

  expect(
    await listSettledTimeline(events => [
      ...events,
      ...deliveredEvents.splice(0),
    ]),
  ).toEqual(['public']);
});

test.each(['author', 'reader'])(
  'a late event writes no entry once the %s is being deleted',
  async userId => {
    await answerRequest('acceptFollower');
    await server.writeDocuments({
      [`users/${userId}`]: createAccount('deleting'),
    });
    expect(await listSettledTimeline()).toEqual([]);
  },
);

const STEP_NAMES = [
  'follow',
  'accept',
  'unfollow',
  'remove',
  'restrict',
  'publish',
];
const SCENARIOS = fc.sample(
  fc.shuffledSubarray([...STEP_NAMES, 'follow', 'accept'], { minLength: 5 }),
  { seed: 9, numRuns: 6 },
);

test.each(SCENARIOS.map(steps => [steps]))(
  'reversed and repeated events converge after %j',
  async steps => {
    let followStatus = 'pending';
    let visibility = 'public';
    for (const step of steps) {
      if (step === 'follow') {
        await server.writeDocuments(FOLLOW_REQUEST);
        followStatus ??= 'pending';
      } else if (step === 'accept' && followStatus) {
        await answerRequest('acceptFollower');
        followStatus = 'accepted';
      } else if (step === 'unfollow') {
        await server.writeDocuments(UNFOLLOW);
        followStatus = null;
      } else if (step === 'remove') {
        await answerRequest('removeFollower');
        followStatus = null;
      } else if (step === 'restrict' || step === 'publish') {
        visibility = step === 'restrict' ? 'private' : 'public';
        await server.writeDocuments({ 'posts/public': { visibility } });
      }
    }

    const expectedIds = [
      followStatus === 'accepted' && 'contacts',
      followStatus && visibility === 'public' && 'public',
    ].filter(Boolean);
    expect(
      await listSettledTimeline(events => [...events, ...events].reverse()),
    ).toEqual(expectedIds);
  },
);
