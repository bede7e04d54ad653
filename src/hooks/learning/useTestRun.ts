import maxBy from 'lodash/maxBy';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  finishAttempt,
  saveAnswer,
  type AttemptHeader,
} from '../../services/learning/attempts';
import { findRemainingLine } from '../../services/learning/learnPass';
import type { Part } from '../../services/learning/part';
import { listScopeLineIds } from '../../services/learning/scopes';
import type { Answer, AnswerInput } from '../../types/attempt';
import type { Line } from '../../types/script';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useServices';
import { useAnswers } from './useAttempts';
import { useToday } from './useToday';

export interface TestRunOptions {
  part: Part;
  attempt: AttemptHeader;
  onFinish(answerCount: number): void;
}

export interface TestRun {
  part: Part;
  attempt: AttemptHeader & { lineCount: number };
  /** The first line without an answer, so an interrupted test continues where it stopped. */
  line: Line | undefined;
  nextLine: Line | undefined;
  answerCount: number;
  lastAnswer: Answer | undefined;
  /** A typed answer with word errors, shown until the actor moves on. */
  feedback: Answer | undefined;
  dismissFeedback(): void;
  submitAnswer(answerText: string, input: AnswerInput): Promise<void>;
  finish: Action<void>;
}

export function useTestRun({
  part,
  attempt: header,
  onFinish,
}: TestRunOptions): TestRun {
  const session = useSession();
  const today = useToday();
  const answers = useAnswers(part.content.script.id, header.id);
  const [lineIds] = useState(() => listScopeLineIds(part, header.scope, today));
  const [feedbackLineId, setFeedbackLineId] = useState<string>();

  const openLineIds = answers.isLoaded
    ? lineIds.filter(id => !answers.recordsById.has(id))
    : [];
  const line = findRemainingLine(part, openLineIds);
  const nextLine = findRemainingLine(
    part,
    openLineIds.filter(id => id !== line?.id),
  );
  const answerCount = answers.records.length;
  const attempt = { ...header, lineCount: answerCount + openLineIds.length };
  const lastAnswer = maxBy(answers.records, answer => answer.answeredAt);
  const hasFeedback =
    !!lastAnswer && lastAnswer.id === feedbackLineId && lastAnswer.score < 100;

  const finish = useAction(async () => {
    await finishAttempt(session, part, attempt.id);
    onFinish(answerCount);
  });
  const isOver = answers.isLoaded && !line && !hasFeedback;
  const finishTest = useEffectEvent(() => finish.run());
  useEffect(() => {
    if (isOver) {
      finishTest();
    }
  }, [isOver]);

  return {
    part,
    attempt,
    line,
    nextLine,
    answerCount,
    lastAnswer,
    feedback: hasFeedback ? lastAnswer : undefined,
    dismissFeedback: () => setFeedbackLineId(undefined),
    async submitAnswer(answerText, input) {
      if (line) {
        setFeedbackLineId(input === 'typed' ? line.id : undefined);
        await saveAnswer(
          session,
          part,
          { ...attempt, isFinished: !nextLine },
          line,
          { answerText, input },
        );
      }
    },
    finish,
  };
}
