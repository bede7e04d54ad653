import { RATE_LIMITS } from '../../functions/src/shared/rateLimit';
import {
  getReportId,
  getTargetPath,
  type ReportTarget,
} from '../../src/types/report';
import {
  createAccount,
  createFollowDocument,
  createLivePost,
} from '../support/feed';
import { FeedServer } from '../support/feedServer';

const REPORTER_IDS = ['ben', 'cal', 'dee'];
const POST: ReportTarget = { kind: 'post', postId: 'post' };
const COMMENT: ReportTarget = {
  kind: 'comment',
  scriptId: 'play',
  commentId: 'note',
};

let server: FeedServer;

beforeEach(async () => {
  server = new FeedServer();
  await server.addUsers(['ana', ...REPORTER_IDS]);
  await server.seedDocuments({
    'users/ben/timeline/post': { postId: 'post', authorId: 'ana' },
    'posts/post': createLivePost('ana', 'post'),
    'scripts/play': {
      ownerId: 'ana',
      troupeId: 'players',
      memberIds: REPORTER_IDS,
      title: 'The Ferry',
      sourceType: 'text',
      language: 'en',
      isFirstScript: false,
      isUploaded: true,
      version: 1,
      createdAt: 0,
    },
    'scripts/play/comments/note': {
      scriptId: 'play',
      lineId: 'l1',
      troupeId: 'players',
      authorId: 'ana',
      body: 'Opening night',
      createdAt: 1,
      publishedAt: 1,
      status: 'live',
      audienceIds: ['ana', ...REPORTER_IDS],
    },
    ...createFollowDocument('ben', 'ana'),
  });
});
afterEach(() => server.close());

const getReportPath = (reporterId: string, target: ReportTarget) =>
  `reports/${getReportId(reporterId, target)}`;

async function sendReports(target: ReportTarget, reporterIds: string[]) {
  for (const reporterId of reporterIds) {
    await server.writeDocuments({
      [getReportPath(reporterId, target)]: {
        ...target,
        reporterId,
        reason: 'spam',
      },
    });
  }
  await server.deliverEvents(events => events.reverse());
}

/** Returns the target's status, and whether it is still delivered to Ben. */
async function readState(target: ReportTarget) {
  const { status, audienceIds } = await server.readDocument(
    getTargetPath(target),
  );
  const isDelivered =
    target.kind === 'post'
      ? (await server.listIds('users/ben/timeline')).includes('post')
      : audienceIds.includes('ben');
  return { status, isDelivered };
}

const LIVE = { status: 'live', isDelivered: true };
const HIDDEN = { status: 'hidden', isDelivered: false };
const REMOVED = { status: 'removed', isDelivered: false };

describe.each([POST, COMMENT])('a $kind', target => {
  const setReportStatus = (status: string) =>
    server.editInConsole(getReportPath('ben', target), { status });

  test('is copied into its report', async () => {
    await sendReports(target, ['ben']);
    expect(
      await server.readDocument(getReportPath('ben', target)),
    ).toMatchObject({
      status: 'open',
      authorId: 'ana',
      targetPath: getTargetPath(target),
      targetText: 'Opening night',
    });
  });

  test('is hidden only while three different people have open reports', async () => {
    await sendReports(target, ['ben', 'ben', 'cal']);
    expect(await readState(target)).toEqual(LIVE);

    await sendReports(target, ['dee']);
    expect(await readState(target)).toEqual(HIDDEN);

    await setReportStatus('dismissed');
    expect(await readState(target)).toEqual(LIVE);
  });

  test('is removed when a report is actioned', async () => {
    await sendReports(target, ['ben']);
    await setReportStatus('actioned');
    expect(await readState(target)).toEqual(REMOVED);
  });

  test('that a moderator removed directly stays removed whatever its reports say', async () => {
    await sendReports(target, REPORTER_IDS);
    await server.editInConsole(getTargetPath(target), { status: 'removed' });
    await setReportStatus('dismissed');
    expect(await readState(target)).toEqual(REMOVED);
  });

  test('is taken down by a mistyped status', async () => {
    await server.editInConsole(getTargetPath(target), { status: 'Removed ' });
    expect((await readState(target)).isDelivered).toBe(false);
  });

  test('follows a status that is set in the console', async () => {
    await server.editInConsole(getTargetPath(target), { status: 'removed' });
    expect(await readState(target)).toEqual(REMOVED);

    await server.editInConsole(getTargetPath(target), { status: 'live' });
    expect(await readState(target)).toEqual(LIVE);
  });
});

test("a removal outlives its report, which is deleted with the reporter's account", async () => {
  await sendReports(POST, ['ben', 'cal']);
  await server.editInConsole(getReportPath('ben', POST), {
    status: 'actioned',
  });
  await server.firestore.doc(getReportPath('ben', POST)).delete();
  await server.editInConsole(getReportPath('cal', POST), {
    status: 'dismissed',
  });
  expect(await readState(POST)).toEqual(REMOVED);
});

test("a console edit moves updatedAt, which the author's phone listens for", async () => {
  const { updatedAt } = await server.readDocument('posts/post');
  await server.editInConsole('posts/post', { status: 'removed' });
  expect(
    (await server.readDocument('posts/post')).updatedAt.toMillis(),
  ).toBeGreaterThan(updatedAt.toMillis());
});

test('reports of a profile wait for a moderator, and change nothing', async () => {
  const target: ReportTarget = { kind: 'profile', profileId: 'ana' };
  await server.writeDocuments({ 'profiles/ana': { displayName: 'Ana' } });
  await sendReports(target, REPORTER_IDS);
  expect(await server.readDocument(getReportPath('ben', target))).toMatchObject(
    { status: 'open', authorId: 'ana', targetText: 'Ana' },
  );
  expect(await server.readDocument('profiles/ana')).not.toHaveProperty(
    'status',
  );
});

test("a report past its reporter's limit is opened, but does not count towards hiding", async () => {
  await server.writeDocuments({
    'users/dee/rateLimits/reports': {
      count: RATE_LIMITS.reports.maxCount,
      windowEndsAt: Number.MAX_SAFE_INTEGER,
    },
  });
  await sendReports(POST, REPORTER_IDS);
  expect(await server.readDocument(getReportPath('dee', POST))).toMatchObject({
    status: 'open',
    isRateLimited: true,
  });
  expect(await readState(POST)).toEqual(LIVE);
});

test('a late report of an account that is being deleted is dropped', async () => {
  await server.writeDocuments({ 'users/ana': createAccount('deleting') });
  await sendReports(POST, ['ben']);
  expect(await server.listIds('reports')).toEqual([]);
});
