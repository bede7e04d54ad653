import { FlashList } from '@shopify/flash-list';
import truncate from 'lodash/truncate';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CueRecording } from '../../hooks/recording/useCueRecorder';
import { getSpokenText } from '../../memory/lineText';
import type { RecordableLine } from '../../services/recording/recordingStatus';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import type { ScriptContent } from '../../types/script';
import { AppText, Row, Sheet } from '../ui';
import { describeStatus } from './statusLabels';

const MAX_EXCERPT_LENGTH = 70;

const STATUS_ICONS = {
  missing: { Icon: CircleDashed, tone: 'quiet' },
  recorded: { Icon: CircleCheck, tone: 'accent' },
  outdated: { Icon: TriangleAlert, tone: 'warning' },
  unavailable: { Icon: TriangleAlert, tone: 'warning' },
} as const;

interface RecorderLinesSheetProps {
  content: ScriptContent;
  cueRecording: CueRecording;
  onClose(): void;
}

export function RecorderLinesSheet({
  content,
  cueRecording,
  onClose,
}: RecorderLinesSheetProps): ReactElement {
  const palette = usePalette();
  const { items } = cueRecording;

  const renderLine = (item: RecordableLine, index: number): ReactElement => {
    const { sceneId, text } = item.line;
    const { Icon, tone } = STATUS_ICONS[item.status];
    return (
      <>
        {items[index - 1]?.line.sceneId !== sceneId && (
          <AppText variant="overline" tone="quiet" style={styles.heading}>
            {content.scenes.find(({ id }) => id === sceneId)?.heading}
          </AppText>
        )}
        <Row
          leading={<Icon size={22} color={palette[tone]} />}
          title={truncate(getSpokenText(text), {
            length: MAX_EXCERPT_LENGTH,
            omission: '…',
          })}
          subtitle={describeStatus(item)}
          onPress={() => {
            onClose();
            cueRecording.selectLine(index);
          }}
        />
      </>
    );
  };

  return (
    <Sheet title="All lines" isScrollable={false} onClose={onClose}>
      <FlashList
        data={items}
        initialScrollIndex={Math.max(0, cueRecording.index - 2)}
        keyExtractor={({ line }) => line.id}
        renderItem={({ item, index }) => renderLine(item, index)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md },
});
