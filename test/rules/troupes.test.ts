import { collection, getDocs, query, where } from 'firebase/firestore';
import { testFieldRules } from '../support/fieldRules';
import { listAllowedUsers } from '../support/listAllowedUsers';
import { isAllowed, setUpRules } from '../support/rules';

const USER_IDS = ['owner', 'member', 'removed', 'stranger'];
const { canRead, canWrite, canDelete, getDatabase, seedDocuments } =
  setUpRules(USER_IDS);

const COMMENT_PATH = 'scripts/play/comments/existing';
const NEW_COMMENT_PATH = 'scripts/play/comments/new';
const comment = {
  scriptId: 'play',
  lineId: 'l1',
  troupeId: 'players',
  authorId: 'member',
  body: 'Slower here.',
  createdAt: 1,
};

function canQuery(userId, path, ...filters) {
  return isAllowed(
    getDocs(query(collection(getDatabase(userId), path), ...filters)),
  );
}

beforeEach(() =>
  seedDocuments({
    'troupes/players': {
      ownerId: 'owner',
      memberIds: ['owner', 'member'],
      inviteCode: 'K7MQ4XHD',
    },
    'troupes/players/memberships/member': { role: 'member' },
    'scripts/play': {
      ownerId: 'owner',
      troupeId: 'players',
      memberIds: ['member'],
      isUploaded: true,
    },
    'scripts/play/castings/member': { userId: 'member', characterIds: ['c1'] },
    // The audience is stale, as it is just after a removal.
    [COMMENT_PATH]: {
      ...comment,
      status: 'live',
      audienceIds: ['owner', 'member', 'removed'],
    },
  }),
);

describe('troupes', () => {
  test.each([
    'troupes/players',
    'troupes/players/memberships/member',
    'scripts/play/castings/member',
    COMMENT_PATH,
  ])('only members read %s', async path => {
    expect(
      await listAllowedUsers(USER_IDS, userId => canRead(userId, path)),
    ).toEqual(['owner', 'member']);
  });

  test.each([
    ['troupes/players', { memberIds: USER_IDS }],
    ['troupes/new', { ownerId: 'owner', memberIds: ['owner'] }],
    ['troupes/players/memberships/member', { role: 'owner' }],
  ])('nobody writes %s', async (path, fields) => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canWrite(userId, path, fields),
      ),
    ).toEqual([]);
  });

  test.each([
    'troupes/players',
    'troupes/players/memberships/member',
    COMMENT_PATH,
  ])('nobody deletes %s', async path => {
    expect(
      await listAllowedUsers(USER_IDS, userId => canDelete(userId, path)),
    ).toEqual([]);
  });

  test("only a user lists that user's troupes", async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canQuery(
          userId,
          'troupes',
          where('memberIds', 'array-contains', 'member'),
        ),
      ),
    ).toEqual(['member']);
  });

  test('nobody looks a troupe up by its code', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canQuery(userId, 'troupes', where('inviteCode', '==', 'K7MQ4XHD')),
      ),
    ).toEqual([]);
  });
});

describe('castings', () => {
  test('only members publish a casting', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canWrite(userId, `scripts/play/castings/${userId}`, {
          userId,
          characterIds: ['c2'],
        }),
      ),
    ).toEqual(['owner', 'member']);
  });

  test("nobody writes another member's casting", async () => {
    expect(
      await canWrite('owner', 'scripts/play/castings/member', {
        characterIds: [],
      }),
    ).toBe(false);
  });

  testFieldRules(canWrite, {
    userId: 'owner',
    path: 'scripts/play/castings/owner',
    fields: { userId: 'owner', characterIds: [] },
    invalid: [{ userId: 'member' }],
  });
});

describe('comments', () => {
  test('only members create one', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canWrite(userId, `${NEW_COMMENT_PATH}-${userId}`, {
          ...comment,
          authorId: userId,
          body: 'é'.repeat(1000),
        }),
      ),
    ).toEqual(['owner', 'member']);
  });

  testFieldRules(canWrite, {
    userId: 'member',
    path: NEW_COMMENT_PATH,
    fields: comment,
    invalid: [
      { authorId: 'owner' },
      { audienceIds: ['owner'] },
      { status: 'live' },
      { publishedAt: 1 },
      { troupeId: 'others' },
      { scriptId: 'other' },
      { body: '' },
      { body: 'a'.repeat(1001) },
    ],
  });

  test('a malformed id is denied', async () => {
    expect(await canWrite('member', `${NEW_COMMENT_PATH}.1`, comment)).toBe(
      false,
    );
  });

  test('only the author repeats its creation', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canWrite(userId, COMMENT_PATH, comment),
      ),
    ).toEqual(['member']);
  });

  test('only the author marks it deleted', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canWrite(userId, COMMENT_PATH, { isDeleted: true, body: '' }),
      ),
    ).toEqual(['member']);
  });

  test.each([
    { body: 'Rewritten' },
    { status: 'removed' },
    { audienceIds: USER_IDS },
    { isDeleted: true },
    { isDeleted: false, body: '' },
  ])('the author cannot change %j', async fields => {
    expect(await canWrite('member', COMMENT_PATH, fields)).toBe(false);
  });

  test('a member outside the audience cannot read it', async () => {
    await seedDocuments({
      [COMMENT_PATH]: { ...comment, audienceIds: ['member'] },
    });
    expect(await canRead('owner', COMMENT_PATH)).toBe(false);
  });

  test('only the author reads it before it is published', async () => {
    await seedDocuments({ [COMMENT_PATH]: comment });
    expect(
      await listAllowedUsers(USER_IDS, userId => canRead(userId, COMMENT_PATH)),
    ).toEqual(['member']);
  });

  test('only members query by their own audience', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canQuery(
          userId,
          'scripts/play/comments',
          where('audienceIds', 'array-contains', userId),
        ),
      ),
    ).toEqual(['owner', 'member']);
  });

  test('nobody queries without an audience', async () => {
    expect(
      await listAllowedUsers(USER_IDS, userId =>
        canQuery(userId, 'scripts/play/comments'),
      ),
    ).toEqual([]);
  });
});
