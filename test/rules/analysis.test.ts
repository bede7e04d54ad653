import { setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'ana',
  'ben',
]);
const PROGRESS_PATH = 'users/ana/progress/play';

describe.each([
  ['analyses', { lineText: 'Hello.' }],
  ['advice', { attemptSavedAt: 1, items: [] }],
])('%s', (collection, fields) => {
  const path = `${PROGRESS_PATH}/${collection}/first`;

  test.each([
    ['ana', true],
    ['ben', false],
    [null, false],
  ])('a read by %s is allowed: %s', async (userId, expected) => {
    await seedDocuments({ [path]: fields });

    expect(await canRead(userId, path)).toBe(expected);
  });

  test.each(['ana', 'ben', null])(
    '%s cannot create, change or delete one',
    async userId => {
      expect(await canWrite(userId, path, fields)).toBe(false);

      await seedDocuments({ [path]: fields });

      expect(await canWrite(userId, path, fields)).toBe(false);
      expect(await canWrite(userId, path, { isDeleted: true })).toBe(false);
      expect(await canDelete(userId, path)).toBe(false);
    },
  );
});

describe('discarded readings', () => {
  const path = `${PROGRESS_PATH}/discardedReadings/l1`;

  test.each([
    ['ana', true],
    ['ben', false],
  ])('access by %s is allowed: %s', async (userId, expected) => {
    expect(await canWrite(userId, path, { actions: ['I warn you'] })).toBe(
      expected,
    );
    expect(await canRead(userId, path)).toBe(expected);
  });

  test.each([
    { actions: 'I warn you' },
    { actions: ['a', 'b', 'c', 'd'] },
    { actions: ['a'.repeat(301)] },
    { actions: [], questions: {} },
  ])('invalid fields are denied: case %#', async fields => {
    expect(await canWrite('ana', path, fields)).toBe(false);
  });
});
