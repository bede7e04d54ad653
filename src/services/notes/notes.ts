import truncate from 'lodash/truncate';
import {
  MAX_NOTE_EXCERPT_LENGTH,
  listNoteEntries,
  noteSchema,
  type Note,
  type NoteAnswers,
} from '../../types/note';
import type { Line, ScriptContent } from '../../types/script';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
} from '../sync/operations';

export function defineNotes(userId: string): CollectionDefinition<Note> {
  return {
    key: 'notes',
    query: { path: `users/${userId}/notes` },
    schema: noteSchema,
  };
}

function getNoteId(scriptId: string, lineId: string): string {
  return `${scriptId}_${lineId}`;
}

/** Saves the given answers, and leaves the note's other answers as they are. */
export function saveNote(
  { userId, outbox }: Session,
  { script, scenes }: ScriptContent,
  line: Line,
  answers: Partial<NoteAnswers>,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(
      `Save your note: ${Object.values(answers).join(' / ')}`,
      [
        createPatch(defineNotes(userId), getNoteId(script.id, line.id), {
          ...answers,
          scriptId: script.id,
          sceneId: line.sceneId,
          lineId: line.id,
          scriptTitle: script.title,
          sceneHeading:
            scenes.find(({ id }) => id === line.sceneId)?.heading ?? '',
          lineExcerpt: truncate(line.text, {
            length: MAX_NOTE_EXCERPT_LENGTH,
            omission: '…',
          }),
          isDeleted: false,
        }),
      ],
    ),
  );
}

/** Deletes the note and erases its text, or with `isDeleted` false restores it from `note`. */
export function setNoteDeleted(
  { userId, outbox }: Session,
  note: Note,
  isDeleted: boolean,
): Promise<void> {
  const answers = Object.fromEntries(
    listNoteEntries(note).map(({ topic, text }) => [
      topic,
      isDeleted ? '' : text,
    ]),
  );
  return outbox.enqueue(
    createWriteOperation(
      `${isDeleted ? 'Delete' : 'Restore'} your note on “${note.lineExcerpt}”`,
      [createPatch(defineNotes(userId), note.id, { ...answers, isDeleted })],
    ),
  );
}
