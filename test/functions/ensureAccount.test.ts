import { createEnsureAccount } from '../../functions/src/account/ensureAccount';
import { ensureAccountCallable } from '../../src/types/account';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import { createTestUser } from '../support/sessions';

test('creates a Free account with an unused quota', async () => {
  const { userId } = await createTestUser();

  expect(await readServerDocument(`users/${userId}`)).toMatchObject({
    status: 'active',
    plan: 'free',
    firstScriptId: null,
  });
  expect(await readServerDocument(`quotas/${userId}`)).toMatchObject({
    analysesUsed: 0,
    freeVoiceGrantUsedSeconds: 0,
  });
});

test('a second call does not reset the quota', async () => {
  const { userId, backend } = await createTestUser();
  await admin.firestore.doc(`quotas/${userId}`).update({ analysesUsed: 3 });

  await backend.call(ensureAccountCallable, { displayName: 'Ana' });

  expect(await readServerDocument(`quotas/${userId}`)).toMatchObject({
    analysesUsed: 3,
  });
});

test('refuses the token of a deleted user', async () => {
  await expect(
    invokeCallable(createEnsureAccount(admin), 'deleted-user', {
      displayName: 'Ana',
    }),
  ).rejects.toMatchObject({
    details: { refusal: 'account-inactive' },
  });
});

test('refuses a signed-out caller', async () => {
  await expect(
    createEnsureAccount(admin).run({ data: { displayName: 'Ana' } }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
