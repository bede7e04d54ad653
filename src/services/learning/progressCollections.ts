import {
  answerSchema,
  attemptSchema,
  getAnswersPath,
  getAttemptsPath,
  type Answer,
  type Attempt,
} from '../../types/attempt';
import {
  lineProgressSchema,
  progressSummarySchema,
  type LineProgress,
  type ProgressSummary,
} from '../../types/progress';
import type { CollectionDefinition } from '../sync/operations';

export function defineSummaries(
  userId: string,
): CollectionDefinition<ProgressSummary> {
  return {
    key: 'progress',
    query: { path: `users/${userId}/progress` },
    schema: progressSummarySchema,
  };
}

// Keys under `scripts/{id}/` are erased with the phone's copy of that script.

export function defineLineProgress(
  userId: string,
  scriptId: string,
): CollectionDefinition<LineProgress> {
  return {
    key: `scripts/${scriptId}/lineProgress`,
    query: { path: `users/${userId}/progress/${scriptId}/lineProgress` },
    schema: lineProgressSchema,
  };
}

export function defineAttempts(
  userId: string,
  scriptId: string,
): CollectionDefinition<Attempt> {
  return {
    key: `scripts/${scriptId}/attempts`,
    query: { path: getAttemptsPath(userId, scriptId) },
    schema: attemptSchema,
  };
}

export function defineAnswers(
  userId: string,
  scriptId: string,
  attemptId: string,
): CollectionDefinition<Answer> {
  return {
    key: `scripts/${scriptId}/answers/${attemptId}`,
    query: { path: getAnswersPath(userId, scriptId, attemptId) },
    schema: answerSchema,
  };
}
