import { FlashList } from '@shopify/flash-list';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoteCard } from '../components/notes/NoteCard';
import { GroupTitle, Screen, StatusView } from '../components/ui';
import { useNotesByLineId } from '../hooks/notes/useNotes';
import { useScriptContent } from '../hooks/scripts/useScriptContent';
import { groupNotesByScene } from '../services/notes/groupNotes';
import { space } from '../theme/tokens';

interface NotesScreenProps {
  scriptId: string;
  onBack(): void;
  onOpenLine(lineId: string): void;
}

export function NotesScreen({
  scriptId,
  onBack,
  onOpenLine,
}: NotesScreenProps): ReactElement {
  const state = useScriptContent(scriptId);
  const content = state.status === 'ready' ? state.content : null;
  const notesByLineId = useNotesByLineId(scriptId);
  const items = useMemo(
    () =>
      groupNotesByScene([...notesByLineId.values()], content).flatMap(
        ({ heading, notes }) =>
          notes.map((note, index) => ({
            note,
            heading: index === 0 ? heading : null,
          })),
      ),
    [notesByLineId, content],
  );
  return (
    <Screen title="My notes" isScrollable={false} onBack={onBack}>
      {items.length === 0 && (
        <StatusView
          icon={StickyNote}
          title="No notes yet"
          message="Tap any line in the script, then Note. Only you can see what you write."
        />
      )}
      {items.length > 0 && state.status !== 'loading' && (
        <FlashList
          data={items}
          keyExtractor={({ note }) => note.id}
          contentContainerStyle={styles.content}
          renderItem={({ item: { note, heading } }) => (
            <>
              {heading !== null && <GroupTitle>{heading}</GroupTitle>}
              <NoteCard
                note={note}
                line={content?.linesById.get(note.lineId)}
                onOpenLine={() => onOpenLine(note.lineId)}
              />
            </>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
