import { z } from 'zod';
import type { DocumentFields } from '../../../src/types/firestoreData';
import {
  characterFieldsSchema,
  lineFieldsSchema,
  sceneFieldsSchema,
} from '../../../src/types/script';
import type { Revision, ScriptChange } from '../../../src/types/scriptEdits';

const CREATION_SCHEMAS = {
  script: z.never(),
  characters: characterFieldsSchema,
  scenes: sceneFieldsSchema,
  lines: lineFieldsSchema,
};

const storedRecordSchema = z.object({
  version: z.number(),
  isDeleted: z.boolean(),
  text: z.string().default(''),
  /** The fields below are absent until the first edit that sets them. */
  textAuthorId: z.string().optional(),
  /** The `baseVersion` that an editor must have had to see `text`. */
  textVersion: z.number().default(1),
  deletedBy: z.string().optional(),
});

interface ChangeResolution {
  /** Fields to merge into the record; null leaves it as it is. */
  fields: DocumentFields | null;
  revision: Pick<Revision, 'reason' | 'text' | 'authorId' | 'editorId'> | null;
}

/**
 * Decides what `change` does to the stored record. The latest edit wins, and any
 * text that it displaces becomes a revision. Returns null for an incomplete creation.
 */
export function resolveChange(
  change: ScriptChange,
  storedFields: DocumentFields | undefined,
  { editorId, ownerId }: { editorId: string; ownerId: string },
): ChangeResolution | null {
  const text = 'text' in change.fields ? change.fields.text : undefined;
  const isDeleted =
    'isDeleted' in change.fields ? change.fields.isDeleted : undefined;
  const stored = storedFields && storedRecordSchema.parse(storedFields);
  const version = (stored?.version ?? 0) + 1;
  const isTextChanged = text !== undefined && text !== stored?.text;
  const fields = {
    ...change.fields,
    version,
    ...(isTextChanged && { textAuthorId: editorId, textVersion: version }),
    ...(isDeleted && change.target === 'lines' && { deletedBy: editorId }),
  };

  if (!stored) {
    const isComplete = CREATION_SCHEMAS[change.target].safeParse(
      change.fields,
    ).success;
    return isComplete
      ? { fields: { isDeleted: false, ...fields }, revision: null }
      : null;
  }
  if (stored.isDeleted && isDeleted !== false) {
    return {
      fields: null,
      revision: isTextChanged
        ? {
            reason: 'cut',
            text,
            authorId: editorId,
            editorId: stored.deletedBy ?? ownerId,
          }
        : null,
    };
  }

  const authorId = stored.textAuthorId ?? ownerId;
  // Versions predicted offline can coincide with the server's, so `baseText` decides when present.
  const baseText = change.target === 'lines' ? change.baseText : undefined;
  const hadSeenText =
    baseText === undefined
      ? change.baseVersion >= stored.textVersion
      : baseText === stored.text;
  const isConflict =
    change.target === 'lines' && !hadSeenText && authorId !== editorId;
  const displaced = { text: stored.text, authorId, editorId };
  if (isTextChanged) {
    return {
      fields,
      revision: { ...displaced, reason: isConflict ? 'conflict' : 'replaced' },
    };
  }
  return {
    fields,
    revision: isDeleted && isConflict ? { ...displaced, reason: 'cut' } : null,
  };
}
