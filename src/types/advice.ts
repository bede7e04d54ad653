import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';

const adviceItemSchema = z.object({
  kind: z.string(),
  title: z.string(),
  /** Quotes the line, and says how to work on it. */
  detail: z.string(),
  /** The lines that its drill covers. */
  lineIds: z.array(z.string()),
});
export type AdviceItem = z.infer<typeof adviceItemSchema>;

export function getAdvicePath(userId: string, scriptId: string): string {
  return `users/${userId}/progress/${scriptId}/advice`;
}

/** The advice on one test, written by the server. Its id is the attempt's id. */
export const adviceSchema = syncedRecordSchema.extend({
  /** The `savedAt` of the attempt that the items describe. */
  attemptSavedAt: z.number(),
  /** Null only on the phone, while the request is in the outbox. */
  items: z.array(adviceItemSchema).nullable(),
});
export type Advice = z.infer<typeof adviceSchema>;

export const writeAdviceCallable = defineCallable({
  name: 'writeAdvice',
  request: z.object({ scriptId: idSchema, attemptId: idSchema }),
  response: z.object({}),
  refusals: {
    'pro-required': 'Advice after a test comes with Pro.',
    'attempt-unavailable': 'This test or its script is no longer available.',
  },
});
