import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CueRecording } from '../../hooks/recording/useCueRecorder';
import { needsRecording } from '../../services/recording/recordingStatus';
import { space } from '../../theme/tokens';
import type { ScriptContent } from '../../types/script';
import { AppText, Chip, ProgressBar } from '../ui';
import { describeProgress, shortenReaderName } from './statusLabels';

interface RecorderProgressProps {
  content: ScriptContent;
  cueRecording: CueRecording;
  onChooseReader(): void;
}

export function RecorderProgress({
  content,
  cueRecording: { items, item, phase, readerName },
  onChooseReader,
}: RecorderProgressProps): ReactElement {
  const scene = content.scenes.find(({ id }) => id === item.line.sceneId);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="captionBold" numberOfLines={1}>
            {scene?.heading}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {describeProgress(items)}
          </AppText>
        </View>
        <View style={styles.reader}>
          <Chip
            icon={UserRound}
            label={
              readerName === null
                ? 'Read by you'
                : shortenReaderName(readerName)
            }
            accessibilityLabel={`Read by ${readerName ?? 'you'}`}
            isDisabled={phase !== 'idle'}
            onPress={onChooseReader}
          />
        </View>
      </View>
      <ProgressBar
        label="Lines recorded"
        fraction={1 - items.filter(needsRecording).length / items.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  reader: { maxWidth: '55%' },
});
