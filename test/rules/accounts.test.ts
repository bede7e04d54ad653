import { testFieldRules } from '../support/fieldRules';
import { setUpRules } from '../support/rules';

const { canRead, canWrite, seedDocuments } = setUpRules(['owner', 'stranger']);
const PROFILE = { displayName: 'Ana', searchName: 'ana', avatarKey: null };

beforeEach(() => seedDocuments({ 'profiles/owner': PROFILE }));

test.each([
  ['owner', 'users/owner', { plan: 'pro' }],
  ['owner', 'quotas/owner', { purchasedVoiceSeconds: 900 }],
  ['new-user', 'users/new-user', { status: 'active', plan: 'pro' }],
])('%s cannot write %s with %j', async (userId, path, fields) => {
  expect(await canWrite(userId, path, fields)).toBe(false);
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

  test('a new user reads their own before their account exists', async () => {
    expect(await canRead('new-user', 'profiles/new-user')).toBe(true);
  });

  testFieldRules(canWrite, {
    userId: 'owner',
    path: 'profiles/owner',
    fields: PROFILE,
    valid: [{ avatarKey: 'owner/avatars/a.jpg' }],
    invalid: [
      { displayName: '' },
      { avatarKey: 'stranger/avatars/a.jpg' },
      { avatarKey: 'owner/takes/a.mp4' },
    ],
  });
});
