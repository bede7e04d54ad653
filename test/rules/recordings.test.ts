import { collection, getDocs, query, where } from 'firebase/firestore';
import { testFieldRules } from '../support/fieldRules';
import { isAllowed, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments, getDatabase } = setUpRules(
  ['owner', 'author', 'member', 'stranger'],
);
const PATH = 'scripts/play/recordings/author_l1';
const SHARE_PATH = 'scripts/play/recordingShares/author';
const SCRIPT = {
  ownerId: 'owner',
  memberIds: ['author', 'member'],
  isDeleted: false,
};
const SHARE = { authorId: 'author', isShared: true };
const RECORDING = {
  authorId: 'author',
  lineId: 'l1',
  readerName: null,
  mediaKey: 'author/recordings/play.a.m4a',
  uploadedKey: null,
  startMs: 400,
  durationMs: 2000,
  textHash: 'abc',
  recordedAt: 1,
};
const AUTHOR_ONLY = [
  ['author', true],
  ['owner', false],
  ['member', false],
  ['stranger', false],
  [null, false],
];
const TROUPE_ONLY = [
  ['author', true],
  ['owner', true],
  ['member', true],
  ['stranger', false],
  [null, false],
];

function canListRecordings(userId) {
  const recordings = collection(getDatabase(userId), 'scripts/play/recordings');
  return isAllowed(
    getDocs(query(recordings, where('authorId', '==', 'author'))),
  );
}

beforeEach(() => seedDocuments({ 'scripts/play': SCRIPT }));

describe('reading a recording', () => {
  beforeEach(() => seedDocuments({ [PATH]: RECORDING }));

  test.each(AUTHOR_ONLY)(
    'unshared, by %s is allowed: %s',
    async (userId, expected) => {
      expect(await canRead(userId, PATH)).toBe(expected);
    },
  );

  test.each(TROUPE_ONLY)(
    'shared, by %s is allowed: %s',
    async (userId, expected) => {
      await seedDocuments({ [SHARE_PATH]: SHARE });
      expect(await canListRecordings(userId)).toBe(expected);
    },
  );

  test("that the script's owner shares is allowed", async () => {
    const path = 'scripts/play/recordings/owner_l1';
    await seedDocuments({
      [path]: { authorId: 'owner' },
      'scripts/play/recordingShares/owner': { isShared: true },
    });
    expect(await canRead('member', path)).toBe(true);
  });

  test.each([
    [
      'sharing is switched off',
      { [SHARE_PATH]: { ...SHARE, isShared: false } },
    ],
    [
      'the reader is removed',
      { 'scripts/play': { ...SCRIPT, memberIds: ['author'] } },
    ],
    [
      'the author is removed',
      { 'scripts/play': { ...SCRIPT, memberIds: ['member'] } },
    ],
  ])('is denied after %s', async (_, documents) => {
    await seedDocuments({ [SHARE_PATH]: SHARE, ...documents });
    expect(await canListRecordings('member')).toBe(false);
  });

  test.each([
    ['author', true],
    ['member', false],
  ])('that is missing, by %s is allowed: %s', async (userId, expected) => {
    expect(await canRead(userId, 'scripts/play/recordings/author_l2')).toBe(
      expected,
    );
  });
});

describe('writing a recording', () => {
  test.each(AUTHOR_ONLY)('by %s is allowed: %s', async (userId, expected) => {
    expect(await canWrite(userId, PATH, RECORDING)).toBe(expected);
  });

  testFieldRules(canWrite, {
    userId: 'author',
    path: PATH,
    fields: RECORDING,
    valid: [{ readerName: 'Bo', uploadedKey: RECORDING.mediaKey }],
    invalid: [
      { mediaKey: 'member/recordings/play.a.m4a' },
      { mediaKey: 'author/recordings/other.a.m4a' },
      { uploadedKey: 'author/takes/play.a.mp4' },
      { lineId: 'l2' },
      { durationMs: -1 },
      { readerName: 'a'.repeat(61) },
    ],
  });

  test("over another author's with the same id is denied", async () => {
    await seedDocuments({ [PATH]: { ...RECORDING, authorId: 'member' } });
    expect(await canWrite('author', PATH, RECORDING)).toBe(false);
  });

  test.each([
    ['the author is removed', { memberIds: [] }],
    ['the script is deleted', { isDeleted: true }],
  ])('is denied after %s', async (_, fields) => {
    await seedDocuments({ 'scripts/play': { ...SCRIPT, ...fields } });
    expect(await canWrite('author', PATH, RECORDING)).toBe(false);
  });

  test('deleting without a tombstone is denied', async () => {
    await seedDocuments({ [PATH]: RECORDING });
    expect(await canDelete('author', PATH)).toBe(false);
  });
});

describe('a share document', () => {
  test.each(AUTHOR_ONLY)(
    'write by %s is allowed: %s',
    async (userId, expected) => {
      expect(await canWrite(userId, SHARE_PATH, SHARE)).toBe(expected);
    },
  );

  test.each(TROUPE_ONLY)(
    'read by %s is allowed: %s',
    async (userId, expected) => {
      expect(await canRead(userId, SHARE_PATH)).toBe(expected);
    },
  );

  testFieldRules(canWrite, {
    userId: 'author',
    path: SHARE_PATH,
    fields: SHARE,
    invalid: [{ authorId: 'member' }],
  });
});
