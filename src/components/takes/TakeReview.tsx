import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Send from 'lucide-react-native/icons/send';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTakeEditor } from '../../hooks/tape/useTakeEditor';
import { useTakePlayback } from '../../hooks/tape/useTakePlayback';
import { moveTrimEdge } from '../../services/tape/trim';
import { space } from '../../theme/tokens';
import type { Take, Trim } from '../../types/take';
import { PanelButton } from '../ui';
import { PlayerFrame } from './PlayerFrame';
import { TakePlayer } from './TakePlayer';
import { TrimBar } from './TrimBar';

export function TakeReview({
  take,
  onEditNote,
  onPost,
}: {
  take: Take;
  onEditNote(): void;
  onPost(): void;
}): ReactElement {
  const editor = useTakeEditor();
  const playback = useTakePlayback(take);
  const trimAtPlayhead = (edge: keyof Trim): void =>
    editor.update(
      take,
      moveTrimEdge(take, edge, playback.positionMs.get(), take.durationMs),
    );

  return (
    <View style={styles.review}>
      <PlayerFrame>
        <TakePlayer take={take} playback={playback} />
      </PlayerFrame>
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
        <PanelButton icon={StickyNote} label="Note" onPress={onEditNote} />
        <PanelButton icon={Send} label="Post" onPress={onPost} />
        <PanelButton
          icon={Trash}
          label="Discard"
          onPress={() => editor.discard(take)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { paddingTop: space.lg },
  actions: { flexDirection: 'row' },
});
