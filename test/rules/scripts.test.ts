import { collection, getDocs, query, where } from 'firebase/firestore';
import { testFieldRules } from '../support/fieldRules';
import { isAllowed, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, getDatabase, seedDocuments } = setUpRules(
  ['owner', 'member', 'stranger'],
);

const RECORD = { version: 1, isDeleted: false };
const SCRIPT = {
  ...RECORD,
  ownerId: 'owner',
  troupeId: null,
  memberIds: [],
  title: 'The Ferry',
  sourceType: 'text',
  language: 'en',
  isFirstScript: false,
  isUploaded: false,
  createdAt: 1,
};
const LINE = {
  ...RECORD,
  sceneId: 's1',
  order: 'a0',
  kind: 'dialogue',
  characterIds: ['c1'],
  text: 'Hello.',
};
const READERS = [
  ['owner', true],
  ['member', true],
  ['stranger', false],
  [null, false],
];

beforeEach(() =>
  seedDocuments({
    'scripts/uploading': SCRIPT,
    'scripts/shared': {
      ...SCRIPT,
      isUploaded: true,
      troupeId: 'troupe',
      memberIds: ['member'],
    },
  }),
);

describe('scripts', () => {
  test.each(READERS)('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, 'scripts/shared')).toBe(expected);
  });

  test.each([
    ['owner', ['ownerId', '==', 'owner'], true],
    ['member', ['memberIds', 'array-contains', 'member'], true],
    ['stranger', ['ownerId', '==', 'owner'], false],
  ])('query by %s on %j is allowed: %s', async (userId, filter, expected) => {
    expect(
      await isAllowed(
        getDocs(
          query(collection(getDatabase(userId), 'scripts'), where(...filter)),
        ),
      ),
    ).toBe(expected);
  });

  testFieldRules(canWrite, {
    userId: 'owner',
    path: 'scripts/new',
    fields: SCRIPT,
    invalid: [
      { ownerId: 'stranger' },
      { isFirstScript: true },
      { isUploaded: true },
      { isDeleted: true },
      { troupeId: 'troupe' },
      { memberIds: ['stranger'] },
      { sourceType: 'exe' },
      { title: '' },
    ],
  });

  test('a malformed id is denied', async () => {
    expect(await canWrite('owner', 'scripts/a b', SCRIPT)).toBe(false);
  });

  test('a signed-in user learns that an id is unused', async () => {
    expect(await canRead('owner', 'scripts/new')).toBe(true);
  });

  test('a user without an account document cannot create one', async () => {
    expect(
      await canWrite('deleted-user', 'scripts/new', {
        ...SCRIPT,
        ownerId: 'deleted-user',
      }),
    ).toBe(false);
  });

  test('the owner cannot set the first-script flag', async () => {
    expect(
      await canWrite('owner', 'scripts/uploading', { isFirstScript: true }),
    ).toBe(false);
  });

  test('the owner cannot delete one directly', async () => {
    expect(await canDelete('owner', 'scripts/shared')).toBe(false);
  });
});

describe.each([
  [
    'characters',
    { ...RECORD, name: 'Ana' },
    [{ name: '' }, { isDeleted: true }],
  ],
  ['scenes', { ...RECORD, order: 'a0', heading: 'Act 1' }, [{ order: '0' }]],
  ['lines', LINE, [{ text: 'a'.repeat(20001) }]],
])('%s', (name, fields, invalid) => {
  test.each(READERS)('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, `scripts/shared/${name}/x`)).toBe(expected);
  });

  test.each([
    ['owner', 'uploading', true],
    ['stranger', 'uploading', false],
    ['owner', 'shared', false],
    ['member', 'shared', false],
  ])(
    'write by %s to the %s script is allowed: %s',
    async (userId, scriptId, expected) => {
      expect(
        await canWrite(userId, `scripts/${scriptId}/${name}/x`, fields),
      ).toBe(expected);
    },
  );

  testFieldRules(canWrite, {
    userId: 'owner',
    path: `scripts/uploading/${name}/x`,
    fields,
    invalid,
  });
});

test('a member whose account is being deleted reads no line', async () => {
  await seedDocuments({ 'users/member': { status: 'deleting' } });
  expect(await canRead('member', 'scripts/shared/lines/x')).toBe(false);
});

describe.each(['editedLines', 'revisions'])('%s', name => {
  test.each(READERS)('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, `scripts/shared/${name}/x`)).toBe(expected);
  });

  test('the owner cannot write one', async () => {
    expect(
      await canWrite('owner', `scripts/shared/${name}/x`, { text: 'Forged' }),
    ).toBe(false);
  });
});
