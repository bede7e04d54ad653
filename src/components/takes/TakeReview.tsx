import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTakeEditor } from '../../hooks/tape/useTakeEditor';
import { useTakePlayback } from '../../hooks/tape/useTakePlayback';
import { useSession } from '../../hooks/useServices';
import { formatTakeName, updateTake } from '../../services/tape/takes';
import { moveTrimEdge } from '../../services/tape/trim';
import { space } from '../../theme/tokens';
import { takeNoteSchema, type Take, type Trim } from '../../types/take';
import { PanelButton, PromptSheet } from '../ui';
import { TakePlayer } from './TakePlayer';
import { TrimBar } from './TrimBar';

export function TakeReview({ take }: { take: Take }): ReactElement {
  const session = useSession();
  const editor = useTakeEditor();
  const playback = useTakePlayback(take);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const trimAtPlayhead = (edge: keyof Trim): void =>
    editor.update(
      take,
      moveTrimEdge(take, edge, playback.positionMs.get(), take.durationMs),
    );

  return (
    <View style={styles.review}>
      <TakePlayer take={take} playback={playback} />
      <TrimBar
        take={take}
        playback={playback}
        onTrim={trim => editor.update(take, trim)}
      />
      <View style={styles.actions}>
        <PanelButton
          icon={ArrowRightToLine}
          label="Start here"
          onPress={() => trimAtPlayhead('trimStartMs')}
        />
        <PanelButton
          icon={ArrowLeftToLine}
          label="End here"
          onPress={() => trimAtPlayhead('trimEndMs')}
        />
        <PanelButton
          icon={StickyNote}
          label="Note"
          onPress={() => setIsNoteOpen(true)}
        />
        <PanelButton
          icon={Trash}
          label="Discard"
          onPress={() => editor.discard(take)}
        />
      </View>
      {isNoteOpen && (
        <PromptSheet
          title={`Note on ${formatTakeName(take)}`}
          label="Note"
          initialValue={take.note}
          schema={takeNoteSchema}
          onSubmit={note => updateTake(session, take, { note })}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { paddingTop: space.lg },
  actions: { flexDirection: 'row' },
});
