import { collection, getDocs, query, where } from 'firebase/firestore';
import { getReportId, type ReportTarget } from '../../src/types/report';
import {
  createBlockDocument,
  createFollowDocument,
  createLivePost,
  createPostFields,
} from '../support/feed';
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

  test.each([
    { status: 'live' },
    { publishedAt: 1 },
    { mediaKey: 'ben/posts/new.jpg' },
    { mediaKey: 'ana/takes/new.mp4' },
    { mediaKey: 'ana/posts/old.jpg' },
    { visibility: 'friends' },
    { kind: 'text' },
    { aspectRatio: 0 },
    { caption: 'x'.repeat(501) },
  ])('a new post with an invalid field is denied (%#)', async fields => {
    expect(
      await canWrite('ana', 'posts/new', {
        ...createPostFields('ana', 'new'),
        ...fields,
      }),
    ).toBe(false);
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

test('a timeline is read only by its owner, and written by no client', async () => {
  const path = 'users/ana/timeline/post';
  await seedDocuments({ [path]: { postId: 'post' } });
  expect(await canRead('ana', path)).toBe(true);
  expect(await canRead('ben', path)).toBe(false);
  expect(await canWrite('ana', path, { postId: 'other' })).toBe(false);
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

test('hides are private to their owner', async () => {
  const path = 'users/ana/hides/ben';
  expect(await canWrite('ben', path, { profileId: null })).toBe(false);
  expect(await canWrite('ana', path, { profileId: 'cal' })).toBe(false);
  expect(await canWrite('ana', path, { profileId: 'ben' })).toBe(true);
  expect(await canRead('ana', path)).toBe(true);
  expect(await canRead('ben', path)).toBe(false);
});

describe('reports', () => {
  const POST: ReportTarget = { kind: 'post', postId: 'post' };
  const COMMENT: ReportTarget = {
    kind: 'comment',
    scriptId: 'play',
    commentId: 'note',
  };
  const POST_REPORT_PATH = `reports/${getReportId('ben', POST)}`;
  const canReport = (reporterId: string, target: ReportTarget, fields = {}) =>
    canWrite(reporterId, `reports/${getReportId(reporterId, target)}`, {
      ...target,
      reporterId,
      reason: 'spam',
      ...fields,
    });

  beforeEach(() =>
    seedDocuments({
      'posts/post': createLivePost('ana', 'post', { visibility: 'contacts' }),
      'scripts/play': { ownerId: 'ana', memberIds: ['ben', 'cal'] },
      'scripts/play/comments/note': {
        authorId: 'ana',
        audienceIds: ['ana', 'ben'],
      },
      ...createFollowDocument('ben', 'ana'),
    }),
  );

  test.each([POST, COMMENT])(
    'only someone else who can see a $kind reports it',
    async target => {
      expect(await canReport('ana', target)).toBe(false);
      expect(await canReport('cal', target)).toBe(false);
      expect(await canReport('ben', target)).toBe(true);
    },
  );

  test("a user reports another's profile, but not their own or a missing one", async () => {
    expect(await canReport('ana', { kind: 'profile', profileId: 'ben' })).toBe(
      true,
    );
    expect(await canReport('ana', { kind: 'profile', profileId: 'ana' })).toBe(
      false,
    );
    expect(
      await canReport('ana', { kind: 'profile', profileId: 'missing' }),
    ).toBe(false);
  });

  test('one user cannot file a second report of a post under another id', async () => {
    expect(
      await canWrite('ben', `${POST_REPORT_PATH}2`, {
        ...POST,
        reporterId: 'ben',
        reason: 'spam',
      }),
    ).toBe(false);
  });

  test.each([
    { status: 'actioned' },
    { reason: 'boring' },
    { reporterId: 'cal' },
    { targetPath: 'posts/other' },
  ])('a report with %j is denied', async fields => {
    expect(await canReport('ben', POST, fields)).toBe(false);
  });

  test('a reporter can repeat a report, but not reopen it', async () => {
    await seedDocuments({
      [POST_REPORT_PATH]: {
        ...POST,
        reporterId: 'ben',
        reason: 'other',
        status: 'dismissed',
      },
    });
    expect(await canReport('ben', POST)).toBe(true);
    expect(await canReport('ben', POST, { status: 'open' })).toBe(false);
    expect(await canDelete('ben', POST_REPORT_PATH)).toBe(false);
  });

  test('only the reporter reads a report', async () => {
    await canReport('ben', POST);
    expect(await canRead('ben', POST_REPORT_PATH)).toBe(true);
    expect(await canRead('ana', POST_REPORT_PATH)).toBe(false);
  });
});
