import { z } from 'zod';
import {
  SCRIPT_LIMITS,
  characterNameSchema,
  headingSchema,
  lineKindSchema,
  lineTextSchema,
  sourceTypeSchema,
  titleSchema,
} from './script';

const parsedLineSchema = z.object({
  kind: lineKindSchema,
  /** Character names; empty for action. */
  speakers: z.array(characterNameSchema).max(SCRIPT_LIMITS.speakersPerLine),
  text: lineTextSchema,
  /** 1-based source page, for formats that have pages. */
  page: z.number().optional(),
  /** Set where the detector had weak evidence for the kind or the speaker. */
  isDoubtful: z.boolean().optional(),
});
export type ParsedLine = z.infer<typeof parsedLineSchema>;

const parsedSceneSchema = z.object({
  /** Includes the act where there is one, as in "Act 1, Scene 2". */
  heading: headingSchema,
  lines: z.array(parsedLineSchema),
  /** Set on text around the play: a title page, preface, cast list or licence. */
  isSupplementary: z.boolean().optional(),
});
export type ParsedScene = z.infer<typeof parsedSceneSchema>;

/** The importer's output, before ids are assigned. */
export const parsedScriptSchema = z.object({
  title: titleSchema,
  sourceType: sourceTypeSchema,
  language: z.string().max(35),
  scenes: z.array(parsedSceneSchema).min(1),
});
export type ParsedScript = z.infer<typeof parsedScriptSchema>;
