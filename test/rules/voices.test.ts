import { OWNER_ONLY_ACCESS, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'owner',
  'stranger',
]);
const PATH = 'users/owner/voices/script_c1';
const VOICE = {
  scriptId: 'script',
  characterId: 'c1',
  voiceType: 'synthetic',
  voiceMemberId: null,
  syntheticVoiceId: 'lowFemale',
};

test.each(OWNER_ONLY_ACCESS)(
  'read by %s is allowed: %s',
  async (userId, expected) => {
    expect(await canRead(userId, PATH)).toBe(expected);
  },
);

test.each(OWNER_ONLY_ACCESS)(
  'write by %s is allowed: %s',
  async (userId, expected) => {
    expect(await canWrite(userId, PATH, VOICE)).toBe(expected);
  },
);

test("a choice can change to a member's voice", async () => {
  await seedDocuments({ [PATH]: VOICE });
  const fields = { voiceType: 'member', voiceMemberId: 'stranger' };

  expect(await canWrite('owner', PATH, fields)).toBe(true);
});

test.each([
  ['an unknown field', { isFree: true }],
  ['an unknown voice type', { voiceType: 'cloned' }],
  ['an unknown synthetic voice', { syntheticVoiceId: 'robot' }],
  ['a member voice without a member', { voiceType: 'member' }],
  ['a member on another voice type', { voiceMemberId: 'stranger' }],
  ['fields that differ from the id', { characterId: 'c2' }],
])('%s is denied', async (_, fields) => {
  expect(await canWrite('owner', PATH, { ...VOICE, ...fields })).toBe(false);
});

describe('a paid synthetic cue', () => {
  const CUE_PATH = 'users/owner/syntheticCues/cue';
  beforeEach(() => seedDocuments({ [CUE_PATH]: { chargedSeconds: 3 } }));

  test.each(['owner', 'stranger'])('cannot be read by %s', async userId => {
    expect(await canRead(userId, CUE_PATH)).toBe(false);
  });

  test('cannot be written by its owner', async () => {
    expect(await canWrite('owner', CUE_PATH, { chargedSeconds: 0 })).toBe(
      false,
    );
  });

  test('cannot be deleted by its owner', async () => {
    expect(await canDelete('owner', CUE_PATH)).toBe(false);
  });
});
