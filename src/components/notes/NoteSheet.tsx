import type { ReactElement } from 'react';
import { useNotesByLineId } from '../../hooks/notes/useNotes';
import { useSession } from '../../hooks/useServices';
import { saveNote } from '../../services/notes/notes';
import { noteTextSchema } from '../../types/note';
import { LinePreview, type LineSheetProps } from '../script/LinePreview';
import { PromptSheet } from '../ui';

export function NoteSheet({
  content,
  role,
  line,
  onClose,
}: LineSheetProps): ReactElement {
  const session = useSession();
  const note = useNotesByLineId(content.script.id).get(line.id);
  return (
    <PromptSheet
      title="Note"
      label="Your note"
      hint="Only you can see it."
      isMultiline
      initialValue={note?.note}
      schema={noteTextSchema}
      onSubmit={text => saveNote(session, content, line, { note: text })}
      onClose={onClose}
    >
      <LinePreview content={content} role={role} line={line} />
    </PromptSheet>
  );
}
