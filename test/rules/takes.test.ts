import { setUpRules } from '../support/rules';
import { TAKE_DETAILS } from '../support/takes';

const { canRead, canWrite } = setUpRules(['owner', 'stranger']);
const PATH = 'users/owner/takes/t1';
const TAKE = {
  ...TAKE_DETAILS,
  number: 1,
  mediaKey: 'owner/takes/t1.mov',
  isUploaded: false,
  sizeBytes: 1000,
  durationMs: 5000,
  trimStartMs: 0,
  trimEndMs: 5000,
  isKept: false,
  note: '',
  createdAt: 1,
  discardedAt: null,
};

describe.each([
  ['owner', true],
  ['stranger', false],
  [null, false],
])('%s', (userId, expected) => {
  test(`may read a take: ${expected}`, async () => {
    expect(await canRead(userId, PATH)).toBe(expected);
  });

  test(`may write a take: ${expected}`, async () => {
    const take = { ...TAKE, mediaKey: `${userId}/takes/t1.mov` };
    expect(await canWrite(userId, PATH, take)).toBe(expected);
  });
});

test('a slate needs no scene', async () => {
  expect(await canWrite('owner', PATH, { ...TAKE, sceneId: null })).toBe(true);
});

test.each([
  ["another user's media key", { mediaKey: 'stranger/takes/t1.mov' }],
  ['a media key of another kind', { mediaKey: 'owner/posts/t1.mov' }],
  ['a trim past the end', { trimEndMs: 5001 }],
  ['an empty trim', { trimStartMs: 5000 }],
  ['a note over the limit', { note: 'a'.repeat(501) }],
  ['a field of the wrong type', { isKept: 'yes' }],
  ['an unknown field', { isPublic: true }],
])('%s is denied', async (_, fields) => {
  expect(await canWrite('owner', PATH, { ...TAKE, ...fields })).toBe(false);
});
