import { z } from 'zod';
import { hideMethodSchema } from './hiding';
import { syncedRecordSchema } from './records';
import type { PracticeTarget } from './script';

/** firestore.rules enforces the same size. */
export const MAX_SCOPE_LINE_COUNT = 500;

/** Which of the actor's lines a Learn pass or a test covers. */
export const scopeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('scene'),
    sceneId: z.string(),
    firstLineId: z.string().optional(),
    lastLineId: z.string().optional(),
  }),
  z.object({ kind: z.literal('lines'), lineIds: z.array(z.string()) }),
  z.object({ kind: z.literal('script') }),
  z.object({ kind: z.literal('today') }),
]);
export type Scope = z.infer<typeof scopeSchema>;

/** Where Learn or Test opens. With only a script, Learn resumes. */
export type LearnTarget = PracticeTarget | { scriptId: string; scope?: Scope };

/** Fields named `day` count local calendar days since 1 January 1970. */
export const lineProgressFieldsSchema = z.object({
  /** Fingerprints of the words that were practised, and of their cue. */
  textHash: z.string(),
  cueHash: z.string(),
  isMemorized: z.boolean(),
  isWeak: z.boolean(),
  /** Consecutive test scores of 90 or more. */
  highScoreStreak: z.number(),
  /** The latest result was "Again" or a score under 70. */
  hasFailed: z.boolean(),
  lastScore: z.number().nullable(),
  /** The FSRS state; null until the line is first recalled or tested. */
  memory: z
    .object({ stability: z.number(), difficulty: z.number(), day: z.number() })
    .nullable(),
  firstDay: z.number(),
  lastDay: z.number(),
  practicedAt: z.number(),
});
export type LineProgressFields = z.infer<typeof lineProgressFieldsSchema>;

/** `users/{uid}/progress/{scriptId}/lineProgress/{lineId}` */
export const lineProgressSchema = syncedRecordSchema.extend(
  lineProgressFieldsSchema.shape,
);
export type LineProgress = z.infer<typeof lineProgressSchema>;

const workloadSchema = z.object({
  lineCount: z.number(),
  wordCount: z.number(),
});
export type Workload = z.infer<typeof workloadSchema>;

/** Derived from the lines and their progress, and valid on any later day. */
const progressTotalsSchema = z.object({
  memorizedPercent: z.number(),
  unstarted: workloadSchema,
  reviews: z.array(workloadSchema.extend({ day: z.number() })),
  /** The latest day on which lines were first practised, and how many. */
  latestStart: z.object({ day: z.number(), lineCount: z.number() }),
});
export type ProgressTotals = z.infer<typeof progressTotalsSchema>;

const offBookPlanSchema = z.object({
  offBookDay: z.number(),
  startDay: z.number(),
  startPercent: z.number(),
});
export type OffBookPlan = z.infer<typeof offBookPlanSchema>;

export const learnPositionSchema = z.object({
  method: hideMethodSchema.default('words'),
  hideLevel: z.number().default(40),
  scope: scopeSchema.default({ kind: 'script' }),
  isWeakOnly: z.boolean().default(false),
  /** Null when no pass is under way. */
  lastLineId: z.string().nullable().default(null),
  /** The sentence of a long speech. */
  passageIndex: z.number().default(0),
});
export type LearnPosition = z.infer<typeof learnPositionSchema>;

/** `users/{uid}/progress/{scriptId}`: all that Library reads. */
export const progressSummarySchema = syncedRecordSchema
  .extend(learnPositionSchema.shape)
  .extend({
    sceneHeading: z.string().default(''),
    positionSavedAt: z.number().default(0),
    plan: offBookPlanSchema.nullable().default(null),
    planSavedAt: z.number().default(0),
    totals: progressTotalsSchema.nullable().default(null),
    /** Grows with every result that `totals` includes. */
    totalsVersion: z.number().default(0),
  });
export type ProgressSummary = z.infer<typeof progressSummarySchema>;
