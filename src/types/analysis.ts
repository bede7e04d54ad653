import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';

/** Each topic is also the field of the note that stores its answer. */
export const analysisTopicSchema = z.enum([
  'want',
  'stakes',
  'subtext',
  'emotion',
  'obstacle',
  'momentBefore',
]);
export type AnalysisTopic = z.infer<typeof analysisTopicSchema>;

const readingSchema = z.object({
  /** A playable action, such as "I deflect you". */
  action: z.string(),
  hint: z.string(),
});
export type Reading = z.infer<typeof readingSchema>;

export function getAnalysesPath(userId: string, scriptId: string): string {
  return `users/${userId}/progress/${scriptId}/analyses`;
}

/** One analysis run, written by the server. Its id is the line's id. */
export const analysisSchema = syncedRecordSchema.extend({
  /** The line as it read when analysed. */
  lineText: z.string(),
  /** The language that the questions and readings are written in. */
  language: z.string(),
  questions: z.record(analysisTopicSchema, z.string()),
  readings: z.array(readingSchema),
  createdAt: z.number(),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** The readings of one line that the actor discarded. Its id is the line's id. */
export const discardedReadingsSchema = syncedRecordSchema.extend({
  actions: z.array(z.string()),
});
export type DiscardedReadings = z.infer<typeof discardedReadingsSchema>;

/** The most lines that an analysis reads on each side of its line. */
export const WINDOW_RADIUS = 6;

export const analyzeLineCallable = defineCallable({
  name: 'analyzeLine',
  request: z.object({
    scriptId: idSchema,
    lineId: idSchema,
    /** The nearest lines in the scene, so that the server reads by id and needs no query. */
    neighborLineIds: z.array(idSchema).max(2 * WINDOW_RADIUS),
  }),
  response: z.object({}),
  refusals: {
    'analyses-used': 'You have no analyses left.',
    'not-first-script': 'Free analyses go with the first script you added.',
    'line-unavailable':
      'This line is no longer available. It may have been cut, or its script removed.',
    'not-spoken': 'This line has no spoken words to analyse.',
  },
});
export type AnalysisRequest = z.infer<typeof analyzeLineCallable.request>;
