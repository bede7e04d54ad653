import { OWNER_ONLY_ACCESS, setUpRules } from '../support/rules';

const { canRead, canWrite } = setUpRules(['owner', 'stranger']);
const PATH = 'users/owner/notes/n1';
const NOTE = {
  scriptId: 'script',
  sceneId: 's1',
  lineId: 'l1',
  note: 'Breathe first.',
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
    expect(await canWrite(userId, PATH, NOTE)).toBe(expected);
  },
);

test.each([
  ['an unknown field', { isPublic: true }],
  ['text over the limit', { want: 'a'.repeat(4001) }],
  ['a field of the wrong type', { lineId: 1 }],
])('%s is denied', async (_, fields) => {
  expect(await canWrite('owner', PATH, { ...NOTE, ...fields })).toBe(false);
});
