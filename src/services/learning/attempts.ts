import meanBy from 'lodash/meanBy';
import { PASS_SCORE, applyResult } from '../../memory/lineResults';
import { getSpokenText } from '../../memory/lineText';
import { scoreLine } from '../../memory/scoring';
import { getCueExcerpt } from '../../rehearsal/cueExcerpt';
import type { Answer, Attempt } from '../../types/attempt';
import { lineProgressFieldsSchema } from '../../types/progress';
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

/** The fields of an attempt that do not derive from its answers. */
export type AttemptHeader = Pick<
  Attempt,
  'id' | 'scope' | 'label' | 'lineCount' | 'createdAt' | 'isFinished'
>;

async function createAttemptPatch(
  { userId, store, devices }: Session,
  scriptId: string,
  { id, scope, label, lineCount, createdAt, isFinished }: AttemptHeader,
  newAnswer?: Pick<Answer, 'id' | 'score'>,
): Promise<Patch> {
  const definition = defineAttempts(userId, scriptId);
  const [attempts, answers] = await Promise.all([
    store.loadCollection(definition),
    store.loadCollection(defineAnswers(userId, scriptId, id)),
  ]);
  const scored = [
    ...answers.records.filter(answer => answer.id !== newAnswer?.id),
    ...(newAnswer ? [newAnswer] : []),
  ];
  const previousSavedAt = attempts.recordsById.get(id)?.savedAt ?? 0;
  return createPatch(
    definition,
    id,
    {
      scope,
      label,
      lineCount,
      createdAt,
      isFinished,
      answerCount: scored.length,
      heldCount: scored.filter(({ score }) => score >= PASS_SCORE).length,
      score: Math.floor(meanBy(scored, ({ score }) => score)),
      savedAt: Math.max(devices.clock.now(), previousSavedAt),
    },
    'savedAt',
  );
}

/** Scores one line, and stores the answer, the line's progress and the attempt atomically. */
export async function saveAnswer(
  session: Session,
  part: Part,
  attempt: AttemptHeader,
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
    await createAttemptPatch(session, script.id, attempt, {
      id: line.id,
      score,
    }),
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
  attempt: AttemptHeader,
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
      defineAnswers(session.userId, script.id, attempt.id),
      answer.id,
      {
        score,
        isOverruled: true,
      },
    ),
    createLineProgressPatch(session, script.id, answer.id, progress),
    await createAttemptPatch(session, script.id, attempt, {
      id: answer.id,
      score,
    }),
  ]);
}

/** Ends a test early. `attempt` must have at least one answer. */
export async function finishAttempt(
  session: Session,
  { content: { script } }: Part,
  attempt: AttemptHeader,
): Promise<void> {
  await enqueueProgress(session, script, [
    await createAttemptPatch(session, script.id, {
      ...attempt,
      isFinished: true,
    }),
  ]);
}
