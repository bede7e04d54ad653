import { useMemo } from 'react';
import { defineNotes } from '../../services/notes/notes';
import { listNoteEntries, type Note } from '../../types/note';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

/** The user's notes in every script, without those that hold no text. */
export function useAllNotes(): { isLoaded: boolean; notes: Note[] } {
  const { isLoaded, records } = useCollection(defineNotes(useSession().userId));
  return useMemo(
    () => ({
      isLoaded,
      notes: records.filter(note => listNoteEntries(note).length > 0),
    }),
    [isLoaded, records],
  );
}

export function useNotesByLineId(scriptId: string): ReadonlyMap<string, Note> {
  const { notes } = useAllNotes();
  return useMemo(
    () =>
      new Map(
        notes
          .filter(note => note.scriptId === scriptId)
          .map(note => [note.lineId, note]),
      ),
    [notes, scriptId],
  );
}
