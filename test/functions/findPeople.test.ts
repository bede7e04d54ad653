import {
  createAccount,
  createBlockDocument,
  createFollowDocument,
  createLivePost,
} from '../support/feed';
import { FeedServer } from '../support/feedServer';

const NAMES = {
  me: 'Sam Searcher',
  mate: 'Zoë O’Brien-Díaz',
  poster: '山田 太郎',
  contactsPoster: 'Sam Quiet',
  followed: 'Followed',
  blocker: 'Sam Blocker',
  blocked: 'Sam Blocked',
  deleting: 'Sam Leaving',
};

const server = new FeedServer();

beforeAll(async () => {
  await server.addUsers(Object.keys(NAMES));
  for (const [userId, displayName] of Object.entries(NAMES)) {
    const visibility = ['mate', 'contactsPoster'].includes(userId)
      ? 'contacts'
      : 'public';
    await server.writeDocuments({
      [`profiles/${userId}`]: { displayName },
      [`posts/${userId}`]: createLivePost(userId, userId, { visibility }),
    });
  }
  await server.writeDocuments({
    'users/deleting': createAccount('deleting'),
    'troupes/players': { memberIds: ['me', 'mate', 'blocker'] },
    ...createFollowDocument('me', 'followed', { status: 'pending' }),
    ...createBlockDocument('blocker', 'me'),
    ...createBlockDocument('me', 'blocked'),
  });
  await server.deliverEvents();
});
afterAll(() => server.close());

const searchPeople = async (text: string) =>
  (await server.callAs('me', 'searchPeople', { text })).userIds;

test.each([
  ['zoe', ['mate']],
  ["  ZOË o'br", ['mate']],
  ['obrien', ['mate']],
  ['diaz', ['mate']],
  ['太', ['poster']],
  ['rien', []],
  ['%*', []],
])('searching for %j finds %j', async (text, expectedIds) => {
  expect(await searchPeople(text)).toEqual(expectedIds);
});

test('search omits the caller, blocks either way and inactive accounts', async () => {
  expect(await searchPeople('sam')).toEqual(['contactsPoster']);
});

test('search follows a change of name', async () => {
  await server.editInConsole('profiles/followed', { displayName: 'Renamed' });
  expect(await searchPeople('followed')).toEqual([]);
  expect(await searchPeople('renamed')).toEqual(['followed']);
});

test('deleting a profile deletes its search keys', async () => {
  await server.firestore.doc('profiles/deleting').delete();
  await server.deliverEvents();
  expect(await server.listIds('nameIndex')).not.toContain('deleting');
});

test('suggestions are the troupe mates and public authors whom the caller could follow', async () => {
  expect(await server.callAs('me', 'suggestPeople', {})).toEqual({
    suggestions: [
      { userId: 'mate', source: 'troupe' },
      { userId: 'poster', source: 'publicPost' },
    ],
  });
});
