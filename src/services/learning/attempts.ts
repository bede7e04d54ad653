import meanBy from 'lodash/meanBy';
import pick from 'lodash/pick';
import { PASS_SCORE, applyResult } from '../../memory/lineResults';
import { getSpokenText } from '../../memory/lineText';
import { scoreLine } from '../../memory/scoring';
import { getCueExcerpt } from '../../rehearsal/cueExcerpt';
import type { Answer, Attempt } from '../../types/attempt';
import { lineProgressFieldsSchema, type Scope } from '../../types/progress';
import type { RecordFields } from '../../types/records';
import { SCRIPT_LIMITS, type Line } from '../../types/script';
import type { Session } from '../session/Session';
import { createPatch, type Patch } from '../sync/operations';
import { getCuedLine, type Part } from './part';
import { defineAnswers, defineAttempts } from './progressCollections';
import {
  computeNextProgress,
  createLineProgressPatch,
  enqueueProgress,
} from './saveProgress';

const OVERRULED_SCORE = 100;

/** What identifies a test. Nothing is stored until its first answer. */
export type AttemptHeader = Pick<
  Attempt,
  'id' | 'scope' | 'label' | 'createdAt'
>;

export function createAttemptHeader(
  { createId, clock }: Session['devices'],
  scope: Scope,
  label: string,
): AttemptHeader {
  return { id: createId(), scope, label, createdAt: clock.now() };
}

/** Writes `fields`, and the totals of the stored answers with `newAnswer` among them. */
async function createAttemptPatch(
  { userId, store, devices }: Session,
  scriptId: string,
  attemptId: string,
  fields: Partial<RecordFields<Attempt>>,
  newAnswer: Pick<Answer, 'id' | 'score'>,
): Promise<Patch> {
  const definition = defineAttempts(userId, scriptId);
  const [attempts, answers] = await Promise.all([
    store.loadCollection(definition),
    store.loadCollection(defineAnswers(userId, scriptId, attemptId)),
  ]);
  const scored = [
    ...answers.records.filter(answer => answer.id !== newAnswer.id),
    newAnswer,
  ];
  const previousSavedAt = attempts.recordsById.get(attemptId)?.savedAt ?? 0;
  return createPatch(
    definition,
    attemptId,
    {
      ...fields,
      answerCount: scored.length,
      heldCount: scored.filter(({ score }) => score >= PASS_SCORE).length,
      score: Math.floor(meanBy(scored, ({ score }) => score)),
      savedAt: Math.max(devices.clock.now(), previousSavedAt + 1),
    },
    'savedAt',
  );
}

/** Scores one line, and stores the answer, the line's progress and the attempt atomically. */
export async function saveAnswer(
  session: Session,
  part: Part,
  attempt: AttemptHeader & Pick<Attempt, 'lineCount' | 'isFinished'>,
  line: Line,
  { answerText: fullText, input }: Pick<Answer, 'answerText' | 'input'>,
): Promise<void> {
  const { script } = part.content;
  const answerText = fullText.trim().slice(0, SCRIPT_LIMITS.lineTextLength);
  const { score } = scoreLine(line.text, answerText, {
    language: script.language,
    input,
  });
  const result = { kind: 'tested', score } as const;
  const progress = computeNextProgress(session, part, line, result);
  const previous = part.progressByLineId.get(line.id);
  const { cue } = getCuedLine(part.content, line);
  await enqueueProgress(session, script, [
    createPatch(
      defineAnswers(session.userId, script.id, attempt.id),
      line.id,
      {
        lineText: line.text,
        cueText: getCueExcerpt(getSpokenText(cue?.text ?? '')),
        answerText,
        input,
        score,
        isOverruled: false,
        previousProgress: previous
          ? lineProgressFieldsSchema.parse(previous)
          : null,
        answeredAt: progress.practicedAt,
      },
      'answeredAt',
    ),
    createLineProgressPatch(session, script.id, line.id, progress),
    await createAttemptPatch(
      session,
      script.id,
      attempt.id,
      pick(attempt, ['scope', 'label', 'createdAt', 'lineCount', 'isFinished']),
      { id: line.id, score },
    ),
  ]);
}

/** A recognizer's verdict can be overruled while it is still the line's latest result. */
export function canOverrule(
  { progressByLineId }: Part,
  answer: Answer,
): boolean {
  return (
    answer.input === 'spoken' &&
    answer.score < OVERRULED_SCORE &&
    progressByLineId.get(answer.id)?.practicedAt === answer.answeredAt
  );
}

/** "I said it right": replaces the result, as if the misheard one had never happened. */
export async function overruleAnswer(
  session: Session,
  part: Part,
  attemptId: string,
  answer: Answer,
): Promise<void> {
  const { script } = part.content;
  const current = part.progressByLineId.get(answer.id);
  if (!current || !canOverrule(part, answer)) {
    return;
  }
  const score = OVERRULED_SCORE;
  const progress = applyResult(
    answer.previousProgress,
    { kind: 'tested', score },
    { textHash: current.textHash, cueHash: current.cueHash },
    answer.answeredAt,
  );
  await enqueueProgress(session, script, [
    createPatch(
      defineAnswers(session.userId, script.id, attemptId),
      answer.id,
      {
        score,
        isOverruled: true,
      },
    ),
    createLineProgressPatch(session, script.id, answer.id, progress),
    await createAttemptPatch(
      session,
      script.id,
      attemptId,
      {},
      { id: answer.id, score },
    ),
  ]);
}

/** Marks a test as finished, unless it is already or has no answers. */
export async function finishAttempt(
  session: Session,
  { content: { script } }: Part,
  attemptId: string,
): Promise<void> {
  const definition = defineAttempts(session.userId, script.id);
  const { recordsById } = await session.store.loadCollection(definition);
  if (recordsById.get(attemptId)?.isFinished === false) {
    await enqueueProgress(session, script, [
      createPatch(definition, attemptId, { isFinished: true }),
    ]);
  }
}
