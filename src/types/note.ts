import { z } from 'zod';
import { syncedRecordSchema } from './records';

/** firestore.rules enforces the same sizes. */
const MAX_NOTE_LENGTH = 4000;
export const MAX_NOTE_EXCERPT_LENGTH = 200;

export const noteTextSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

const noteAnswersSchema = z.object({
  note: noteTextSchema.default(''),
  /** The chosen reading, as a playable action such as "I deflect you". */
  action: noteTextSchema.default(''),
  want: noteTextSchema.default(''),
  stakes: noteTextSchema.default(''),
  subtext: noteTextSchema.default(''),
  emotion: noteTextSchema.default(''),
  obstacle: noteTextSchema.default(''),
  momentBefore: noteTextSchema.default(''),
});
export type NoteAnswers = z.infer<typeof noteAnswersSchema>;
type NoteTopic = keyof NoteAnswers;

export const NOTE_TOPIC_LABELS: Record<NoteTopic, string> = {
  note: 'Note',
  action: 'Action',
  want: 'Want',
  stakes: 'Stakes',
  subtext: 'Subtext',
  emotion: 'Emotion',
  obstacle: 'Obstacle',
  momentBefore: 'Moment before',
};

/** `users/{uid}/notes/{id}`: all that one actor wrote about one line. Private. */
export const noteSchema = syncedRecordSchema
  .extend(noteAnswersSchema.shape)
  .extend({
    scriptId: z.string(),
    sceneId: z.string(),
    lineId: z.string(),
    /** Copies that keep the note readable after its line, scene or script is gone. */
    scriptTitle: z.string(),
    sceneHeading: z.string(),
    lineExcerpt: z.string(),
  });
export type Note = z.infer<typeof noteSchema>;

export function listNoteEntries(
  note: NoteAnswers,
): { topic: NoteTopic; label: string; text: string }[] {
  return noteAnswersSchema
    .keyof()
    .options.map(topic => ({
      topic,
      label: NOTE_TOPIC_LABELS[topic],
      text: note[topic],
    }))
    .filter(({ text }) => text !== '');
}
