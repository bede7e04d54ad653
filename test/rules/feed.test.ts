import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  createBlockDocument,
  createFollowDocument,
  createLivePost,
  createPostFields,
} from '../support/feed';
import { testFieldRules } from '../support/fieldRules';
import { isAllowed, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, getDatabase, seedDocuments } = setUpRules(
  ['ana', 'ben', 'cal'],
);

describe('posts', () => {
  beforeEach(() =>
    seedDocuments({
      'posts/old': createLivePost('ana', 'old', { status: 'hidden' }),
    }),
  );

  test('only the author creates, changes and deletes a post', async () => {
    const writes = [
      ['posts/new', createPostFields('ana', 'new')],
      ['posts/old', { visibility: 'private', caption: 'Changed' }],
      ['posts/old', { isDeleted: true, caption: '' }],
    ] as const;
    for (const [path, fields] of writes) {
      expect(await canWrite('ben', path, fields)).toBe(false);
      expect(await canWrite(null, path, fields)).toBe(false);
      expect(await canWrite('ana', path, fields)).toBe(true);
    }
  });

  testFieldRules(canWrite, {
    userId: 'ana',
    path: 'posts/new',
    fields: createPostFields('ana', 'new'),
    invalid: [
      { status: 'live' },
      { publishedAt: 1 },
      { mediaKey: 'ben/posts/new.jpg' },
      { mediaKey: 'ana/takes/new.mp4' },
      { mediaKey: 'ana/posts/old.jpg' },
      { visibility: 'friends' },
      { kind: 'text' },
      { aspectRatio: 0 },
      { aspectRatio: 1000 },
      { caption: 'x'.repeat(501) },
    ],
  });

  test('a malformed id is denied', async () => {
    expect(
      await canWrite('ana', 'posts/a.b', createPostFields('ana', 'a.b')),
    ).toBe(false);
  });

  test('an update with a client timestamp is denied', async () => {
    expect(await canWrite('ana', 'posts/old', { updatedAt: new Date(0) })).toBe(
      false,
    );
  });

  test('the author cannot undo a hidden status, by an edit or by creating the post again', async () => {
    expect(await canWrite('ana', 'posts/old', { status: 'live' })).toBe(false);
    expect(await canWrite('ana', 'posts/old', { reportOutcome: 'live' })).toBe(
      false,
    );
    expect(await canDelete('ana', 'posts/old')).toBe(false);
  });

  test('a repeated creation is allowed after the server has published the post', async () => {
    expect(
      await canWrite('ana', 'posts/old', createPostFields('ana', 'old')),
    ).toBe(true);
  });

  test('a deleted post keeps no caption and cannot be restored', async () => {
    expect(await canWrite('ana', 'posts/old', { isDeleted: true })).toBe(false);
    await canWrite('ana', 'posts/old', { isDeleted: true, caption: '' });
    expect(await canWrite('ana', 'posts/old', { isDeleted: false })).toBe(
      false,
    );
  });
});

describe('an account that is being deleted', () => {
  beforeEach(() =>
    seedDocuments({
      'users/ana': { status: 'deleting' },
      'posts/old': createLivePost('ana', 'old'),
    }),
  );

  test('cannot change a post', async () => {
    expect(await canWrite('ana', 'posts/old', { caption: '' })).toBe(false);
  });

  test('cannot read its timeline', async () => {
    expect(await canRead('ana', 'users/ana/timeline/post')).toBe(false);
  });

  test.each([
    ['blocks/ben_ana', { blockerId: 'ben', blockedId: 'ana' }],
    ['users/ben/hides/ana', { profileId: 'ana' }],
    [
      'reports/ben.profiles.ana',
      { kind: 'profile', profileId: 'ana', reporterId: 'ben', reason: 'spam' },
    ],
  ])('cannot be named in %s', async (path, fields) => {
    expect(await canWrite('ben', path, fields)).toBe(false);
  });
});

describe('follows', () => {
  const PATH = 'follows/ana_ben';
  const follow = {
    followerId: 'ana',
    followeeId: 'ben',
    isDeleted: false,
    createdAt: 1,
  };

  test('only the follower writes a follow, under its own id', async () => {
    expect(await canWrite('ben', PATH, follow)).toBe(false);
    expect(await canWrite('ana', 'follows/cal_ben', follow)).toBe(false);
    expect(await canWrite('ana', PATH, follow)).toBe(true);
  });

  testFieldRules(canWrite, { userId: 'ana', path: PATH, fields: follow });

  test.each(['ana', 'missing'])('ana cannot follow %s', async followeeId => {
    expect(
      await canWrite('ana', `follows/ana_${followeeId}`, {
        ...follow,
        followeeId,
      }),
    ).toBe(false);
  });

  test('no client writes an acceptance', async () => {
    expect(await canWrite('ana', PATH, { ...follow, status: 'accepted' })).toBe(
      false,
    );
    await seedDocuments(
      createFollowDocument('ana', 'ben', { status: 'pending' }),
    );
    expect(await canWrite('ana', PATH, { status: 'accepted' })).toBe(false);
    expect(await canWrite('ben', PATH, { status: 'accepted' })).toBe(false);
  });

  test('a repeated follow keeps its acceptance, and an unfollow must drop it', async () => {
    await seedDocuments(createFollowDocument('ana', 'ben'));
    expect(await canWrite('ana', PATH, follow)).toBe(true);
    expect(await canWrite('ana', PATH, { status: 'other' })).toBe(false);
    expect(await canWrite('ana', PATH, { isDeleted: true })).toBe(false);
    expect(
      await canWrite('ana', PATH, { isDeleted: true, status: 'pending' }),
    ).toBe(true);
  });

  test.each([
    ['ana', 'ben'],
    ['ben', 'ana'],
  ])(
    'a block by %s of %s prevents a follow until it is undone',
    async (blockerId, blockedId) => {
      await seedDocuments(createBlockDocument(blockerId, blockedId));
      expect(await canWrite('ana', PATH, follow)).toBe(false);
      await seedDocuments(createBlockDocument(blockerId, blockedId, true));
      expect(await canWrite('ana', PATH, follow)).toBe(true);
    },
  );

  test('only the two users learn whether a follow exists', async () => {
    const listReadFlags = () =>
      Promise.all(
        ['ana', 'ben', 'cal', null].map(userId => canRead(userId, PATH)),
      );
    expect(await listReadFlags()).toEqual([true, true, false, false]);
    await seedDocuments(createFollowDocument('ana', 'ben'));
    expect(await listReadFlags()).toEqual([true, true, false, false]);
  });

  test.each(['followerId', 'followeeId'])(
    'a user lists only their own follows by %s',
    async field => {
      const canList = (userId: string) =>
        isAllowed(
          getDocs(
            query(
              collection(getDatabase('ana'), 'follows'),
              where(field, '==', userId),
            ),
          ),
        );
      expect(await canList('ana')).toBe(true);
      expect(await canList('ben')).toBe(false);
    },
  );
});

describe('a block', () => {
  const path = 'blocks/ana_ben';
  const block = { blockerId: 'ana', blockedId: 'ben', isDeleted: false };

  test('is created only by the blocker', async () => {
    expect(await canWrite('cal', path, block)).toBe(false);
    expect(await canWrite('ana', path, block)).toBe(true);
  });

  test('cannot name the blocker', async () => {
    expect(
      await canWrite('ana', 'blocks/ana_ana', { ...block, blockedId: 'ana' }),
    ).toBe(false);
  });

  test('is read only by the blocker', async () => {
    await seedDocuments({ [path]: block });
    expect(await canRead('ana', path)).toBe(true);
    expect(await canRead('ben', path)).toBe(false);
  });

  test('is undone only by the blocker', async () => {
    await seedDocuments({ [path]: block });
    const reversedBlock = { blockerId: 'ben', blockedId: 'ana' };
    expect(
      await canWrite('ben', path, { ...reversedBlock, isDeleted: true }),
    ).toBe(false);
    expect(await canDelete('ben', path)).toBe(false);
    expect(await canWrite('ana', path, { isDeleted: true })).toBe(true);
  });
});
