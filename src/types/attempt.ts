import { z } from 'zod';
import { lineProgressFieldsSchema, scopeSchema } from './progress';
import { syncedRecordSchema } from './records';

export const answerInputSchema = z.enum(['spoken', 'typed']);
export type AnswerInput = z.infer<typeof answerInputSchema>;

export function getAttemptsPath(userId: string, scriptId: string): string {
  return `users/${userId}/progress/${scriptId}/attempts`;
}

export function getAnswersPath(
  userId: string,
  scriptId: string,
  attemptId: string,
): string {
  return `${getAttemptsPath(userId, scriptId)}/${attemptId}/answers`;
}

/** One test. Its answers are separate documents, so a whole play fits. */
export const attemptSchema = syncedRecordSchema.extend({
  scope: scopeSchema,
  /** Names the scope, as in "Act 1". */
  label: z.string(),
  lineCount: z.number(),
  answerCount: z.number(),
  /** Answers that scored 70 or more. */
  heldCount: z.number(),
  /** The mean of the answers' scores. */
  score: z.number(),
  isFinished: z.boolean(),
  createdAt: z.number(),
  savedAt: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** One line of a test. Its id is the line's id. */
export const answerSchema = syncedRecordSchema.extend({
  /** The line and the end of its cue, as they read when tested. */
  lineText: z.string(),
  cueText: z.string(),
  /** What was said or typed; empty if the actor dried. */
  answerText: z.string(),
  input: answerInputSchema,
  score: z.number(),
  /** The actor chose "I said it right", so `score` is 100 whatever was heard. */
  isOverruled: z.boolean(),
  /** Lets an overrule replace this result instead of adding another. */
  previousProgress: lineProgressFieldsSchema.nullable(),
  answeredAt: z.number(),
});
export type Answer = z.infer<typeof answerSchema>;
