import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Note } from '../../types/note';
import type { ScriptContent } from '../../types/script';

interface NoteGroup {
  sceneId: string;
  heading: string;
  notes: Note[];
}

/** Groups notes by scene in running order. `content` is null once the script is gone. */
export function groupNotesByScene(
  notes: readonly Note[],
  content: ScriptContent | null,
): NoteGroup[] {
  const scenes = content?.scenes ?? [];
  const lineIndexes = new Map(
    content?.lines.map(({ id }, index) => [id, index]),
  );
  const sceneIndexes = new Map(scenes.map(({ id }, index) => [id, index]));
  const sortedNotes = sortBy(
    notes,
    note => lineIndexes.get(note.lineId) ?? Infinity,
  );
  const groups = Object.entries(
    groupBy(
      sortedNotes,
      note => content?.linesById.get(note.lineId)?.sceneId ?? note.sceneId,
    ),
  ).map(([sceneId, sceneNotes]) => ({
    sceneId,
    heading:
      scenes.find(({ id }) => id === sceneId)?.heading ??
      sceneNotes[0]?.sceneHeading ??
      '',
    notes: sceneNotes,
  }));
  return sortBy(groups, group => sceneIndexes.get(group.sceneId) ?? Infinity);
}
