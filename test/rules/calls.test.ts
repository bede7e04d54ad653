import { collection, getDocs, query, where } from 'firebase/firestore';
import { testFieldRules } from '../support/fieldRules';
import { listAllowedUsers } from '../support/listAllowedUsers';
import { isAllowed, setUpRules } from '../support/rules';

const USER_IDS = ['owner', 'member', 'absent', 'removed', 'stranger'];
const { canRead, canWrite, canDelete, getDatabase, seedDocuments } =
  setUpRules(USER_IDS);

const CALL_PATH = 'troupes/players/calls/current';
const SIGNAL_PATH = `${CALL_PATH}/signals/owner:member`;
const PRESENCE_PATH = `${CALL_PATH}/presences/member`;
const position = { scriptId: 'play', lineId: 'l1', sequence: 1 };
const presence = { isMuted: false, isSendingVideo: true, position };

function createSignal(senderId, recipientId) {
  return {
    senderId,
    senderPeerId: 'p1',
    recipientId,
    recipientPeerId: 'p2',
    attempt: 1,
    sdp: 'v=0',
    candidates: [],
  };
}

async function expectAllowedUsers(attempt, expectedUserIds) {
  expect(await listAllowedUsers(USER_IDS, attempt)).toEqual(expectedUserIds);
}

beforeEach(() =>
  seedDocuments({
    'troupes/players': {
      ownerId: 'owner',
      memberIds: ['owner', 'member', 'absent'],
    },
    // `removed` is still listed, as it is until the trigger runs.
    [CALL_PATH]: {
      state: 'active',
      participants: { owner: {}, member: {}, removed: {} },
    },
    [SIGNAL_PATH]: createSignal('owner', 'member'),
    [`${CALL_PATH}/signals/owner:removed`]: createSignal('owner', 'removed'),
    [PRESENCE_PATH]: presence,
  }),
);

test.each([CALL_PATH, PRESENCE_PATH])('only members read %s', path =>
  expectAllowedUsers(
    userId => canRead(userId, path),
    ['owner', 'member', 'absent'],
  ),
);

test.each([CALL_PATH, 'troupes/players/calls/other'])(
  'no client writes %s',
  path =>
    expectAllowedUsers(
      userId => canWrite(userId, path, { state: 'ringing' }),
      [],
    ),
);

test.each([CALL_PATH, PRESENCE_PATH, SIGNAL_PATH])(
  'no client deletes %s',
  path => expectAllowedUsers(userId => canDelete(userId, path), []),
);

describe('signals', () => {
  test('only the recipient reads one', () =>
    expectAllowedUsers(userId => canRead(userId, SIGNAL_PATH), ['member']));

  test('only members query their own', () =>
    expectAllowedUsers(
      userId =>
        isAllowed(
          getDocs(
            query(
              collection(getDatabase(userId), `${CALL_PATH}/signals`),
              where('recipientId', '==', userId),
            ),
          ),
        ),
      ['owner', 'member', 'absent'],
    ));

  test('only the sender writes one', () =>
    expectAllowedUsers(
      userId => canWrite(userId, SIGNAL_PATH, createSignal('owner', 'member')),
      ['owner'],
    ));

  test("a participant cannot write under another's id", async () => {
    expect(
      await canWrite('member', SIGNAL_PATH, createSignal('member', 'owner')),
    ).toBe(false);
  });

  test('the sender must be another member in the call', () =>
    expectAllowedUsers(
      userId =>
        canWrite(
          userId,
          `${CALL_PATH}/signals/${userId}:owner`,
          createSignal(userId, 'owner'),
        ),
      ['member'],
    ));

  test('the recipient must be in the call', async () => {
    expect(
      await canWrite(
        'owner',
        `${CALL_PATH}/signals/owner:absent`,
        createSignal('owner', 'absent'),
      ),
    ).toBe(false);
  });

  testFieldRules(canWrite, {
    userId: 'owner',
    path: SIGNAL_PATH,
    fields: createSignal('owner', 'member'),
    invalid: [{ sdp: 'x'.repeat(65537) }, { candidates: Array(101).fill({}) }],
  });
});

describe('presences', () => {
  test('only its participant writes one', () =>
    expectAllowedUsers(
      userId => canWrite(userId, PRESENCE_PATH, presence),
      ['member'],
    ));

  test('only members in the call write their own', () =>
    expectAllowedUsers(
      userId => canWrite(userId, `${CALL_PATH}/presences/${userId}`, presence),
      ['owner', 'member'],
    ));

  testFieldRules(canWrite, {
    userId: 'member',
    path: PRESENCE_PATH,
    fields: presence,
    valid: [{ position: null }, { position: { ...position, lineId: null } }],
    invalid: [
      { hasCamera: true },
      { position: { ...position, sequence: Number.MAX_SAFE_INTEGER } },
      { position: { ...position, lineId: 'a/b' } },
    ],
  });
});
