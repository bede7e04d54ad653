import { z } from 'zod';
import { syncedRecordSchema } from './records';
import type { PracticeTarget } from './script';

export interface TapeTarget extends PracticeTarget {
  isSlate?: boolean;
}

/** firestore.rules enforces the same size. */
const MAX_NOTE_LENGTH = 500;

export const takeNoteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

/** What is known before filming. The names are copies, so that a take outlives its script. */
export const takeDetailsSchema = z.object({
  scriptId: z.string(),
  /** Null for a slate. */
  sceneId: z.string().nullable(),
  scriptTitle: z.string(),
  sceneHeading: z.string(),
  roleName: z.string(),
  isPortrait: z.boolean(),
});
export type TakeDetails = z.infer<typeof takeDetailsSchema>;

/** `users/{uid}/takes/{takeId}`. Its file never changes: the trim applies on export. */
export const takeSchema = syncedRecordSchema.extend({
  ...takeDetailsSchema.shape,
  /** Counts from 1 in each scene. */
  number: z.number(),
  mediaKey: z.string(),
  isUploaded: z.boolean(),
  sizeBytes: z.number(),
  durationMs: z.number(),
  trimStartMs: z.number(),
  trimEndMs: z.number(),
  isKept: z.boolean(),
  note: z.string(),
  createdAt: z.number(),
  discardedAt: z.number().nullable(),
});
export type Take = z.infer<typeof takeSchema>;
export type Trim = Pick<Take, 'trimStartMs' | 'trimEndMs'>;

/** Fractions of the space that the teleprompter leaves free on each axis. */
const prompterPositionSchema = z
  .object({ x: z.number(), y: z.number() })
  .default({ x: 0, y: 0 });
export type PrompterPosition = z.infer<typeof prompterPositionSchema>;

export const tapePreferencesSchema = z.object({
  facing: z.enum(['front', 'back']).default('front'),
  quality: z.enum(['1080p', '720p']).default('1080p'),
  countdownSeconds: z.number().default(3),
  hasFramingGuide: z.boolean().default(true),
  hasPrompter: z.boolean().default(true),
  prompterSpeed: z.number().default(1),
  prompterFontSize: z.number().default(26),
  portraitPosition: prompterPositionSchema,
  landscapePosition: prompterPositionSchema,
  hasReader: z.boolean().default(true),
  readerVolume: z.number().default(0.7),
  advanceMode: z.enum(['speech', 'timed', 'pause', 'tap']).default('speech'),
  pauseSeconds: z.number().default(4),
});
export type TapePreferences = z.infer<typeof tapePreferencesSchema>;
export type VideoQuality = TapePreferences['quality'];

/** In bits a second. */
export const VIDEO_BITRATES: Record<VideoQuality, number> = {
  '1080p': 8000000,
  '720p': 4000000,
};
export const AUDIO_BITRATE = 128000;

export const exportPreferencesSchema = z.object({
  isJoined: z.boolean().default(false),
  slatePosition: z.enum(['first', 'last']).default('first'),
  /** 0 is no limit. */
  maxMegabytes: z.number().default(0),
});
export type ExportPreferences = z.infer<typeof exportPreferencesSchema>;
