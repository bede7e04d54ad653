import { toDay } from '../../../src/memory/calendarDays';
import {
  createAttemptHeader,
  overruleAnswer,
  saveAnswer,
} from '../../../src/services/learning/attempts';
import { loadPart } from '../../../src/services/learning/loadPart';
import {
  listLineStatuses,
  listWeakLineIds,
} from '../../../src/services/learning/part';
import {
  defineAnswers,
  defineAttempts,
} from '../../../src/services/learning/progressCollections';
import { refreshTotals } from '../../../src/services/learning/refreshTotals';
import { buildScriptContent } from '../../../src/services/scripts/scriptContent';
import { saveLearnAnswer } from '../../support/learning';
import { openOfflineScript } from '../../support/offlineScript';

const LINE_TEXT = 'Then we are swimming to the island.';
let session;
let scriptId;

beforeEach(async () => {
  ({ session, scriptId } = await openOfflineScript());
});

/** A null `text` cuts the line. */
function editLine(part, lineId, text) {
  const { script, characters, scenes } = part.content;
  const linesById = new Map(part.content.linesById);
  if (text === null) {
    linesById.delete(lineId);
  } else {
    linesById.set(lineId, { ...linesById.get(lineId), text });
  }
  return {
    ...part,
    content: buildScriptContent(script, characters, scenes, linesById),
  };
}

async function sayLine(answerText) {
  const part = await loadPart(session, scriptId);
  const header = createAttemptHeader(
    session.devices,
    { kind: 'script' },
    'Whole script',
  );
  await saveAnswer(
    session,
    part,
    { ...header, lineCount: 3, isFinished: false },
    part.content.linesById.get('l4'),
    { answerText, input: 'spoken' },
  );
  return header.id;
}

test.each([
  [
    'its words change',
    'l4',
    'Then we are rowing.',
    { isDue: true, isMemorized: false },
  ],
  ['its cue changes', 'l3', 'I lost them.', { isDue: true, isMemorized: true }],
  ['its cue is cut', 'l3', null, { isDue: true, isMemorized: true }],
  [
    'only punctuation and directions change',
    'l4',
    'THEN we are swimming… [Coldly.] to the island!',
    { isDue: false, isMemorized: true },
  ],
  ['a later line changes', 'l5', 'Good.', { isDue: false, isMemorized: true }],
])('a memorized line when %s', async (_, lineId, text, expected) => {
  await saveLearnAnswer(session, scriptId, 'l4', 'recalled');
  const part = editLine(await loadPart(session, scriptId), lineId, text);
  const { dueDay, isMemorized } = listLineStatuses(part).find(
    ({ line }) => line.id === 'l4',
  );
  expect({ isDue: dueDay < toDay(Date.now()), isMemorized }).toEqual(expected);
});

test('the summary holds the share of words memorized', async () => {
  await saveLearnAnswer(session, scriptId, 'l4', 'recalled');
  await refreshTotals(session, await loadPart(session, scriptId));
  const { summary } = await loadPart(session, scriptId);
  expect(summary.totals.memorizedPercent).toBe((100 * 7) / 20);
});

test('refreshing unchanged totals writes nothing', async () => {
  await refreshTotals(session, await loadPart(session, scriptId));
  const operations = session.outbox.operations.getState();
  await refreshTotals(session, await loadPart(session, scriptId));
  expect(session.outbox.operations.getState()).toBe(operations);
});

test('a device that lacks results keeps the stored totals', async () => {
  const stalePart = await loadPart(session, scriptId);
  await saveLearnAnswer(session, scriptId, 'l4', 'recalled');
  await refreshTotals(session, await loadPart(session, scriptId));
  await refreshTotals(session, stalePart);
  expect(
    (await loadPart(session, scriptId)).summary.totals.memorizedPercent,
  ).toBe(35);
});

test('a weak line of another role is not listed', async () => {
  await sayLine('No idea');
  const part = await loadPart(session, scriptId);
  expect(listWeakLineIds(part)).toEqual(['l4']);
  expect(listWeakLineIds({ ...part, role: { characterIds: ['c2'] } })).toEqual(
    [],
  );
});

test('the first answer stores its unfinished attempt', async () => {
  await sayLine(LINE_TEXT);
  const { records } = await session.store.loadCollection(
    defineAttempts(session.userId, scriptId),
  );
  expect(records).toMatchObject([
    { answerCount: 1, heldCount: 1, score: 100, isFinished: false },
  ]);
});

test('an overruled answer continues the streak that it broke', async () => {
  await sayLine('No idea');
  await sayLine(LINE_TEXT);
  const attemptId = await sayLine('Misheard');
  const answers = await session.store.loadCollection(
    defineAnswers(session.userId, scriptId, attemptId),
  );
  await overruleAnswer(
    session,
    await loadPart(session, scriptId),
    attemptId,
    answers.records[0],
  );
  expect(listWeakLineIds(await loadPart(session, scriptId))).toEqual([]);
});
