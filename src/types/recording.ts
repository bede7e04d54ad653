import { z } from 'zod';
import { idSchema, syncedRecordSchema } from './records';

/** firestore.rules enforces the same size. */
const MAX_READER_NAME_LENGTH = 60;

export const readerNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(
    MAX_READER_NAME_LENGTH,
    `Use at most ${MAX_READER_NAME_LENGTH} characters.`,
  );

/** `scripts/{scriptId}/recordings/{authorId}_{lineId}`: one account's recording of one line. */
export const recordingSchema = syncedRecordSchema.extend({
  authorId: z.string(),
  lineId: z.string(),
  /** Who read the line on the author's phone; null for the author. */
  readerName: readerNameSchema.nullable(),
  mediaKey: z.string(),
  /** Equals `mediaKey` once the MediaStore has that file. */
  uploadedKey: z.string().nullable(),
  /** The speech starts at `startMs` in the file, and lasts `durationMs`. */
  startMs: z.number(),
  durationMs: z.number(),
  /** Identifies the words that the line had when it was recorded. */
  textHash: z.string(),
  /** Of two phones' recordings of a line, the later one is kept. */
  recordedAt: z.number(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** `scripts/{scriptId}/recordingShares/{authorId}`: whether the troupe may hear that author's recordings. */
export const recordingShareSchema = syncedRecordSchema.extend({
  /** Repeats the id, so that a collection group query can find an author's documents. */
  authorId: z.string(),
  isShared: z.boolean(),
});
export type RecordingShare = z.infer<typeof recordingShareSchema>;

/** A recording's key names its script, so that the signer and the deleter need no query. */
export function getRecordingKeyPrefix(
  authorId: string,
  scriptId: string,
): string {
  return `${authorId}/recordings/${scriptId}.`;
}

export function findRecordingScriptId(fileName: string): string | undefined {
  return idSchema.safeParse(fileName.split('.')[0]).data;
}
