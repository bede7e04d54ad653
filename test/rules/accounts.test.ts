import { setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'owner',
  'stranger',
]);
const PROFILE = { displayName: 'Ana', searchName: 'ana', avatarKey: null };

beforeEach(() =>
  seedDocuments({
    'quotas/owner': { analysesUsed: 3 },
    'profiles/owner': PROFILE,
  }),
);

describe.each([
  ['users', { plan: 'pro' }],
  ['quotas', { analysesUsed: 0 }],
])('%s', (collection, fields) => {
  test.each([
    ['owner', true],
    ['stranger', false],
    [null, false],
  ])('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, `${collection}/owner`)).toBe(expected);
  });

  test('the owner cannot update it', async () => {
    expect(await canWrite('owner', `${collection}/owner`, fields)).toBe(false);
  });

  test('a new user cannot create it', async () => {
    expect(await canWrite('new-user', `${collection}/new-user`, fields)).toBe(
      false,
    );
  });

  test('the owner cannot delete it', async () => {
    expect(await canDelete('owner', `${collection}/owner`)).toBe(false);
  });
});

describe('profiles', () => {
  test.each([
    ['stranger', true],
    ['deleted-user', false],
    [null, false],
  ])('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, 'profiles/owner')).toBe(expected);
  });

  test.each([
    ['owner', true],
    ['stranger', false],
  ])('rename by %s is allowed: %s', async (userId, expected) => {
    expect(
      await canWrite(userId, 'profiles/owner', { displayName: 'Bo' }),
    ).toBe(expected);
  });

  test("the avatar may be one of the owner's media keys", async () => {
    expect(
      await canWrite('owner', 'profiles/owner', {
        avatarKey: 'owner/avatars/a.jpg',
      }),
    ).toBe(true);
  });

  test.each([
    ['an unknown field', { plan: 'pro' }],
    ['an empty name', { displayName: '' }],
    ["another user's media key", { avatarKey: 'stranger/avatars/a.jpg' }],
    ['a media key of another kind', { avatarKey: 'owner/takes/a.mp4' }],
    ['a client timestamp', { updatedAt: new Date(0) }],
  ])('%s is denied', async (_, fields) => {
    expect(await canWrite('owner', 'profiles/owner', fields)).toBe(false);
  });
});

test('a collection without a rule is denied', async () => {
  expect(
    await canWrite('owner', 'users/owner/rateLimits/joinTroupe', { count: 0 }),
  ).toBe(false);
});
