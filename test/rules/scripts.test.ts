import { collection, getDocs, query, where } from 'firebase/firestore';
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

  test('the owner can create one', async () => {
    expect(await canWrite('owner', 'scripts/new', SCRIPT)).toBe(true);
  });

  test.each([
    { ownerId: 'stranger' },
    { isFirstScript: true },
    { isUploaded: true },
    { troupeId: 'troupe' },
    { memberIds: ['stranger'] },
    { sourceType: 'exe' },
    { title: '' },
    { unknownField: 1 },
  ])('creation with %j is denied', async fields => {
    expect(
      await canWrite('owner', 'scripts/new', { ...SCRIPT, ...fields }),
    ).toBe(false);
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
  ['characters', { ...RECORD, name: 'Ana' }],
  ['scenes', { ...RECORD, order: 'a0', heading: 'Act 1' }],
  ['lines', LINE],
])('%s', (name, fields) => {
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
});

test('a line over the length limit is denied', async () => {
  expect(
    await canWrite('owner', 'scripts/uploading/lines/x', {
      ...LINE,
      text: 'a'.repeat(20001),
    }),
  ).toBe(false);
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

describe('roles', () => {
  const ACCESS = [
    ['owner', true],
    ['member', false],
    [null, false],
  ];

  test.each(ACCESS)('read by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, 'users/owner/roles/shared')).toBe(expected);
  });

  test.each(ACCESS)('write by %s is allowed: %s', async (userId, expected) => {
    expect(
      await canWrite(userId, 'users/owner/roles/shared', {
        characterIds: ['c1'],
        label: 'Ana',
      }),
    ).toBe(expected);
  });

  test('a field of the wrong type is denied', async () => {
    expect(
      await canWrite('owner', 'users/owner/roles/shared', {
        lineCount: 'many',
      }),
    ).toBe(false);
  });
});
