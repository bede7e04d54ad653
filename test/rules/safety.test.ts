import { getReportId, type ReportTarget } from '../../src/types/report';
import {
  createBlockDocument,
  createFollowDocument,
  createLivePost,
  createPostFields,
} from '../support/feed';
import { setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'ana',
  'ben',
  'cal',
  'dee',
]);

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

  test.each([POST, COMMENT])(
    'someone who has lost access to a $kind cannot report it',
    async target => {
      await seedDocuments({
        'posts/post': createLivePost('ana', 'post', { visibility: 'private' }),
        'scripts/play': { ownerId: 'ana', memberIds: [] },
      });
      expect(await canReport('ben', target)).toBe(false);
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
    expect(await canReport('ben', POST, { reason: 'boring' })).toBe(false);
    expect(await canDelete('ben', POST_REPORT_PATH)).toBe(false);
  });

  test('only the reporter reads a report', async () => {
    await canReport('ben', POST);
    expect(await canRead('ben', POST_REPORT_PATH)).toBe(true);
    expect(await canRead('ana', POST_REPORT_PATH)).toBe(false);
  });
});

describe('rate limits', () => {
  const LIMITED_WRITES = [
    ['posts/new', createPostFields('ana', 'new')],
    ['posts/public', { caption: 'Changed' }],
    ['posts/private', { caption: 'Changed' }],
    ['posts/private', { visibility: 'contacts' }],
    ['posts/deleted', {}],
    ['follows/ana_ben', {}],
    [
      'follows/ana_dee',
      { followerId: 'ana', followeeId: 'dee', isDeleted: false, createdAt: 1 },
    ],
    ['blocks/ana_cal', {}],
    ['blocks/ana_cal', { isDeleted: true }],
  ];
  const PROTECTIVE_WRITES = [
    ['posts/public', { visibility: 'contacts' }],
    ['posts/public', { visibility: 'private' }],
    ['posts/public', { isDeleted: true, caption: '' }],
    ['follows/ana_ben', { isDeleted: true, status: 'pending' }],
    [
      'reports/ana.profiles.ben',
      { kind: 'profile', profileId: 'ben', reporterId: 'ana', reason: 'spam' },
    ],
    [
      'blocks/ana_ben',
      { blockerId: 'ana', blockedId: 'ben', isDeleted: false },
    ],
    ['blocks/ana_dee', { isDeleted: false }],
  ];

  test.each([
    [
      'past the limit, writes that fan out are denied',
      LIMITED_WRITES,
      {},
      false,
    ],
    [
      'past the limit, protective writes are allowed',
      PROTECTIVE_WRITES,
      {},
      true,
    ],
    [
      'below the limit, writes are allowed',
      LIMITED_WRITES,
      { isExhausted: false },
      true,
    ],
    [
      'after the window, writes are allowed',
      LIMITED_WRITES,
      { windowEndsAt: 1 },
      true,
    ],
  ])('%s', async (_, writes, counterFields, expected) => {
    const counter = {
      isExhausted: true,
      windowEndsAt: Number.MAX_SAFE_INTEGER,
      ...counterFields,
    };
    await seedDocuments({
      'users/ana/rateLimits/posts': counter,
      'users/ana/rateLimits/follows': counter,
      'users/ana/rateLimits/blocks': counter,
      'users/ana/rateLimits/reports': counter,
      'posts/public': createLivePost('ana', 'public'),
      'posts/private': createLivePost('ana', 'private', {
        visibility: 'private',
      }),
      'posts/deleted': createLivePost('ana', 'deleted', {
        isDeleted: true,
        caption: '',
      }),
      ...createFollowDocument('ana', 'ben'),
      ...createBlockDocument('ana', 'cal'),
      ...createBlockDocument('ana', 'dee', true),
    });
    for (const [path, fields] of writes) {
      expect([path, fields, await canWrite('ana', path, fields)]).toEqual([
        path,
        fields,
        expected,
      ]);
    }
  });
});
