import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { setNoteDeleted } from '../../services/notes/notes';
import { space } from '../../theme/tokens';
import { listNoteEntries, type Note } from '../../types/note';
import type { Line } from '../../types/script';
import { SpeechText } from '../script/SpeechText';
import { AppText, Card, Chip, IconButton } from '../ui';

interface NoteCardProps {
  note: Note;
  /** Undefined once the line is cut or its script is gone. */
  line: Line | undefined;
  onOpenLine(): void;
}

export function NoteCard({
  note,
  line,
  onOpenLine,
}: NoteCardProps): ReactElement {
  const session = useSession();
  const { showToast, showError } = useToast();
  const deleteNote = async (): Promise<void> => {
    await setNoteDeleted(session, note, true);
    showToast('Note deleted', {
      label: 'Undo',
      onPress: () => void setNoteDeleted(session, note, false).catch(showError),
    });
  };
  return (
    <Card style={styles.card}>
      <SpeechText
        variant="caption"
        tone="quiet"
        numberOfLines={3}
        text={line?.text ?? note.lineExcerpt}
      />
      {listNoteEntries(note).map(({ topic, label, text }) => (
        <View key={topic}>
          {topic !== 'note' && (
            <AppText variant="overline" tone="accent">
              {label}
            </AppText>
          )}
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <View style={styles.actions}>
        {line ? (
          <Chip label="Go to line" onPress={onOpenLine} />
        ) : (
          <AppText variant="caption" tone="warning">
            This line is no longer in the script
          </AppText>
        )}
        <IconButton
          icon={Trash}
          tone="quiet"
          label="Delete note"
          onPress={() => void deleteNote().catch(showError)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, paddingBottom: space.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
