import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema, syncedRecordSchema } from './records';
import {
  characterFieldsSchema,
  lineFieldsSchema,
  lineTextSchema,
  sceneFieldsSchema,
  titleSchema,
} from './script';

export const MAX_CHANGES_PER_EDIT = 200;

/** A `baseVersion` of 0 creates the record, and then needs every field. */
const changeBase = { id: idSchema, baseVersion: z.int().min(0) };
const deletable = { isDeleted: z.boolean() };

export const scriptChangeSchema = z.discriminatedUnion('target', [
  z.object({
    ...changeBase,
    target: z.literal('script'),
    fields: z.strictObject({ title: titleSchema }),
  }),
  z.object({
    ...changeBase,
    target: z.literal('characters'),
    fields: characterFieldsSchema.extend(deletable).partial().strict(),
  }),
  z.object({
    ...changeBase,
    target: z.literal('scenes'),
    fields: sceneFieldsSchema.extend(deletable).partial().strict(),
  }),
  z.object({
    ...changeBase,
    target: z.literal('lines'),
    /** The text that the editor saw; sent with a change of text or a cut. */
    baseText: lineTextSchema.optional(),
    fields: lineFieldsSchema.extend(deletable).partial().strict(),
  }),
]);
export type ScriptChange = z.infer<typeof scriptChangeSchema>;

/** `scripts/{id}/revisions/{id}`: text that an edit displaced. Server-written. */
export const revisionSchema = syncedRecordSchema.extend({
  lineId: z.string(),
  /**
   * `replaced`: an ordinary edit. `conflict`: the editor had not seen `text`.
   * `cut`: `text` was written for a line that someone else cut.
   */
  reason: z.enum(['replaced', 'conflict', 'cut']),
  text: z.string(),
  /** Who wrote `text`; told about it unless `reason` is `replaced`. */
  authorId: z.string(),
  /** Whose change prevailed. */
  editorId: z.string(),
  createdAt: z.number(),
});
export type Revision = z.infer<typeof revisionSchema>;

const scriptRefusals = {
  'script-unavailable':
    'This script was deleted or is no longer shared with you.',
};

export const completeScriptUploadCallable = defineCallable({
  name: 'completeScriptUpload',
  request: z.object({ scriptId: idSchema }),
  /** `uploadedAt` is later than every uploaded record and earlier than every edit. */
  response: z.object({ uploadedAt: z.number() }),
  refusals: scriptRefusals,
});

export const editScriptCallable = defineCallable({
  name: 'editScript',
  request: z.object({
    scriptId: idSchema,
    editId: idSchema,
    changes: z
      .array(scriptChangeSchema)
      .min(1)
      .max(MAX_CHANGES_PER_EDIT)
      .refine(
        changes =>
          new Set(changes.map(({ target, id }) => `${target}/${id}`)).size ===
          changes.length,
        'changes must name each record at most once',
      ),
  }),
  response: z.object({}),
  refusals: scriptRefusals,
});

export const deleteScriptCallable = defineCallable({
  name: 'deleteScript',
  request: z.object({ scriptId: idSchema }),
  response: z.object({}),
  refusals: {
    'not-owner': 'Only the person who imported a script can delete it.',
  },
});
