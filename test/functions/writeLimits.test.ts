import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { RATE_LIMITS } from '../../functions/src/shared/rateLimit';
import { followUser } from '../../src/services/feed/follows';
import { admin, readServerDocument } from '../support/server';
import { createTestUser, waitForAssertion } from '../support/sessions';
import { createAccountDocument } from '../support/troupeServer';

test('a follow past the limit stays queued, and is sent when the window ends', async () => {
  const session = await createTestUser();
  const counter = admin.firestore.doc(
    `users/${session.userId}/rateLimits/follows`,
  );
  await counter.set({
    count: RATE_LIMITS.follows.maxCount - 1,
    isExhausted: false,
    windowEndsAt: Number.MAX_SAFE_INTEGER,
  });
  await followUser(session, await createAccountDocument(), 'Ben');
  await waitForAssertion(async () =>
    expect((await counter.get()).get('isExhausted')).toBe(true),
  );

  const followeeId = await createAccountDocument();
  await followUser(session, followeeId, 'Cal');
  await waitForAssertion(() =>
    expect(session.outbox.operations.getState()).toMatchObject([
      {
        summary: 'Follow Cal',
        refusal: null,
        stallReason: expect.stringContaining('a little later'),
      },
    ]),
  );

  await counter.update({ windowEndsAt: 1 });
  session.outbox.retryNow();
  await waitForEmptyOutbox(session);
  expect(
    await readServerDocument(`follows/${session.userId}_${followeeId}`),
  ).toBeDefined();
});
