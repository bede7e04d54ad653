import { setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules(['owner']);

describe.each(['purchases', 'spentReceipts'])('a client', collection => {
  const path = `${collection}/hash`;

  beforeEach(() => seedDocuments({ [path]: { userId: 'owner' } }));

  test(`cannot read ${collection}`, async () => {
    expect(await canRead('owner', path)).toBe(false);
  });

  test(`cannot create ${collection}`, async () => {
    expect(
      await canWrite('owner', `${collection}/new`, { userId: 'owner' }),
    ).toBe(false);
  });

  test(`cannot update ${collection}`, async () => {
    expect(await canWrite('owner', path, { recheckAt: null })).toBe(false);
  });

  test(`cannot delete ${collection}`, async () => {
    expect(await canDelete('owner', path)).toBe(false);
  });
});

test.each([
  ['users/owner', { proRenewsAt: 4e12 }],
  ['users/owner', { firstScriptId: 'second' }],
  ['quotas/owner', { freeAnalysesUsed: 0 }],
  ['quotas/owner', { purchasedVoiceSeconds: 900 }],
])('a client cannot write %s with %j', async (path, fields) => {
  await seedDocuments({ 'quotas/owner': { freeAnalysesUsed: 3 } });

  expect(await canWrite('owner', path, fields)).toBe(false);
});
