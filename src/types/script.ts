import { z } from 'zod';
import { idSchema, syncedRecordSchema } from './records';

/** firestore.rules enforces the same field sizes. */
export const SCRIPT_LIMITS = {
  titleLength: 200,
  headingLength: 200,
  characterNameLength: 100,
  lineTextLength: 20000,
  speakersPerLine: 20,
  orderKeyLength: 200,
  lineCount: 50000,
} as const;

export const sourceTypeSchema = z.enum([
  'pdf',
  'docx',
  'odt',
  'rtf',
  'fdx',
  'fountain',
  'text',
  'photo',
]);
export type SourceType = z.infer<typeof sourceTypeSchema>;

function createTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const titleSchema = createTextSchema(
  SCRIPT_LIMITS.titleLength,
  'Enter a title.',
);
export const headingSchema = createTextSchema(
  SCRIPT_LIMITS.headingLength,
  'Enter a name for the scene.',
);
export const characterNameSchema = createTextSchema(
  SCRIPT_LIMITS.characterNameLength,
  'Enter a name.',
);
/** Directions inside a speech are stored in [square brackets]. */
export const lineTextSchema = createTextSchema(
  SCRIPT_LIMITS.lineTextLength,
  'Enter the line.',
);
export const lineKindSchema = z.enum(['dialogue', 'action']);

/** A fractional index: inserting a record rewrites no other. */
const orderKeySchema = z
  .string()
  .regex(/^[A-Za-z][A-Za-z0-9]+$/)
  .max(SCRIPT_LIMITS.orderKeyLength);

const versionedRecordSchema = syncedRecordSchema.extend({
  version: z.number(),
});

export const scriptSchema = versionedRecordSchema.extend({
  ownerId: z.string(),
  troupeId: z.string().nullable(),
  /** Troupe members with access, without the owner. Server-written. */
  memberIds: z.array(z.string()),
  title: titleSchema,
  sourceType: sourceTypeSchema,
  /** BCP 47 language tag. */
  language: z.string(),
  isFirstScript: z.boolean(),
  isUploaded: z.boolean(),
  createdAt: z.number(),
});
export type Script = z.infer<typeof scriptSchema>;

export const characterFieldsSchema = z.object({ name: characterNameSchema });
export const characterSchema = versionedRecordSchema.extend(
  characterFieldsSchema.shape,
);
export type Character = z.infer<typeof characterSchema>;

export const sceneFieldsSchema = z.object({
  order: orderKeySchema,
  heading: headingSchema,
});
export const sceneSchema = versionedRecordSchema.extend(
  sceneFieldsSchema.shape,
);
export type Scene = z.infer<typeof sceneSchema>;

export const lineFieldsSchema = z.object({
  sceneId: idSchema,
  order: orderKeySchema,
  kind: lineKindSchema,
  /** Empty for action; several for a joint speech. */
  characterIds: z.array(idSchema).max(SCRIPT_LIMITS.speakersPerLine),
  text: lineTextSchema,
});
export const lineSchema = versionedRecordSchema.extend(lineFieldsSchema.shape);
export type Line = z.infer<typeof lineSchema>;

/** A script with its records in running order. */
export interface ScriptContent {
  script: Script;
  characters: readonly Character[];
  scenes: readonly Scene[];
  lines: readonly Line[];
  charactersById: ReadonlyMap<string, Character>;
  linesById: ReadonlyMap<string, Line>;
  linesBySceneId: ReadonlyMap<string, readonly Line[]>;
}

/** `users/{uid}/roles/{scriptId}`: what one actor plays in one script. */
export const roleSchema = syncedRecordSchema.extend({
  characterIds: z.array(z.string()).default([]),
  /** `label` and `lineCount` are copies, so that Library loads no lines. */
  label: z.string().default(''),
  lineCount: z.number().default(0),
  lastSceneId: z.string().nullable().default(null),
  lastOpenedAt: z.number().default(0),
});
export type Role = z.infer<typeof roleSchema>;

/** Where a practice screen starts: a scene, and optionally a line in it. */
export interface PracticeTarget {
  scriptId: string;
  sceneId: string;
  lineId?: string;
}

/** Without `sceneId`, the run starts at the role's first scene. */
export type RehearseTarget = Pick<PracticeTarget, 'scriptId'> &
  Partial<PracticeTarget>;
