import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';

export interface SpeakerHeadingProps {
  speakerName: string;
  /** Shown in full beside the name, which is truncated to fit one row. */
  detail?: string;
  isMine: boolean;
}

export function SpeakerHeading({
  speakerName,
  detail,
  isMine,
}: SpeakerHeadingProps): ReactElement {
  const tone = isMine ? 'accent' : 'warning';
  return (
    <View style={styles.row}>
      <AppText
        variant="speaker"
        tone={tone}
        numberOfLines={1}
        style={styles.name}
      >
        {speakerName}
      </AppText>
      {detail !== undefined && (
        <AppText variant="overline" tone={tone} maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
