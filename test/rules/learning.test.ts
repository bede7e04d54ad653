import { applyResult } from '../../src/memory/lineResults';
import { computeTotals } from '../../src/memory/lineStatus';
import { OWNER_ONLY_ACCESS, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'owner',
  'stranger',
]);
const SUMMARY_PATH = 'users/owner/progress/script';
const LINE_PROGRESS = applyResult(
  null,
  { kind: 'tested', score: 50 },
  { textHash: 'a', cueHash: 'b' },
  2000,
);
const DOCUMENTS = {
  summary: {
    path: SUMMARY_PATH,
    fields: {
      method: 'firstLetters',
      hideLevel: 40,
      scope: { kind: 'scene', sceneId: 's1' },
      isWeakOnly: false,
      lastLineId: 'l1',
      passageIndex: 0,
      sceneHeading: 'Act 1',
      positionSavedAt: 2000,
      plan: { offBookDay: 30, startDay: 9, startPercent: 0 },
      planSavedAt: 2000,
      totals: computeTotals([]),
      totalsVersion: 2000,
    },
  },
  lineProgress: {
    path: `${SUMMARY_PATH}/lineProgress/l1`,
    fields: LINE_PROGRESS,
  },
  attempt: {
    path: `${SUMMARY_PATH}/attempts/a1`,
    fields: {
      scope: { kind: 'lines', lineIds: ['l1', 'l2'] },
      label: 'Act 1',
      lineCount: 2,
      answerCount: 1,
      heldCount: 0,
      score: 50,
      isFinished: false,
      createdAt: 1000,
      savedAt: 2000,
    },
  },
  answer: {
    path: `${SUMMARY_PATH}/attempts/a1/answers/l1`,
    fields: {
      lineText: 'Good night.',
      cueText: '',
      answerText: 'good morning',
      input: 'spoken',
      score: 50,
      isOverruled: false,
      previousProgress: LINE_PROGRESS,
      answeredAt: 2000,
    },
  },
};

describe.each(Object.entries(DOCUMENTS))('%s', (_, { path, fields }) => {
  test.each(OWNER_ONLY_ACCESS)(
    'access by %s is allowed: %s',
    async (userId, expected) => {
      expect(await canWrite(userId, path, fields)).toBe(expected);
      expect(await canRead(userId, path)).toBe(expected);
    },
  );

  test('a repeated write is allowed', async () => {
    await seedDocuments({ [path]: fields });
    expect(await canWrite('owner', path, fields)).toBe(true);
  });

  test('an unknown field is denied', async () => {
    expect(await canWrite('owner', path, { ...fields, advice: 'x' })).toBe(
      false,
    );
  });

  test('a write by a deleted account is denied', async () => {
    await seedDocuments({ 'users/owner': { status: 'deleting' } });
    expect(await canWrite('owner', path, fields)).toBe(false);
  });

  test('deletion is denied', async () => {
    expect(await canDelete('owner', path)).toBe(false);
  });
});

test.each([
  ['summary', 'hideLevel', 101],
  ['summary', 'method', 'osmosis'],
  ['summary', 'plan', { offBookDay: 'soon' }],
  ['summary', 'totals', { memorizedPercent: 101 }],
  ['summary', 'scope', { kind: 'lines', lineIds: Array(501).fill('l1') }],
  ['lineProgress', 'lastScore', 101],
  ['lineProgress', 'memory', { stability: 0, difficulty: 5, day: 1 }],
  ['attempt', 'heldCount', 2],
  ['answer', 'answerText', 'a'.repeat(20001)],
  ['answer', 'previousProgress', { isWeak: true }],
])('%s with an invalid %s is denied', async (name, fieldName, value) => {
  const { path, fields } = DOCUMENTS[name];
  expect(await canWrite('owner', path, { ...fields, [fieldName]: value })).toBe(
    false,
  );
});

test.each([
  ['summary', 'positionSavedAt'],
  ['summary', 'planSavedAt'],
  ['summary', 'totalsVersion'],
  ['lineProgress', 'practicedAt'],
  ['attempt', 'savedAt'],
  ['answer', 'answeredAt'],
])('%s with an older %s is denied', async (name, fieldName) => {
  const { path, fields } = DOCUMENTS[name];
  await seedDocuments({ [path]: fields });
  expect(await canWrite('owner', path, { ...fields, [fieldName]: 1999 })).toBe(
    false,
  );
});
