import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { AppText } from '../ui';
import { SpeechText } from './SpeechText';

interface LineViewProps {
  line: Pick<Line, 'kind' | 'text'>;
  speakerName: string;
  /** Highlights the actor's own line. */
  isMine?: boolean;
  /** Shown at the end of the speaker's row. */
  badges?: ReactNode;
  numberOfLines?: number;
}

export function LineView({
  line,
  speakerName,
  isMine = false,
  badges,
  numberOfLines,
}: LineViewProps): ReactElement {
  const palette = usePalette();
  const isAction = line.kind === 'action';
  return (
    <View
      style={[
        styles.line,
        isMine && { backgroundColor: palette.accentSurface },
      ]}
    >
      <View style={styles.heading}>
        <AppText
          variant={isAction ? 'direction' : 'speaker'}
          tone={isMine ? 'accent' : 'quiet'}
          numberOfLines={numberOfLines && !isAction ? 1 : numberOfLines}
          style={styles.fill}
        >
          {isAction ? line.text : speakerName}
        </AppText>
        {badges}
      </View>
      {!isAction && (
        <SpeechText text={line.text} numberOfLines={numberOfLines} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
