import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThreadLine } from '../../hooks/troupes/useThreadLine';
import type { CommentTarget } from '../../services/troupes/comments';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { SpeechText } from '../script/SpeechText';
import { AppText } from '../ui';

/** Quotes the line that a thread is about. */
export function ThreadLine({
  target,
}: {
  target: CommentTarget;
}): ReactElement {
  const palette = usePalette();
  const { line, speakerName, isDownloaded } = useThreadLine(target);
  return (
    <View style={[styles.quote, { borderColor: palette.hairline }]}>
      {speakerName !== '' && (
        <AppText variant="speaker" tone="quiet">
          {speakerName}
        </AppText>
      )}
      {line ? (
        <SpeechText
          variant="body"
          tone="quiet"
          numberOfLines={3}
          text={line.text}
        />
      ) : (
        <AppText variant="caption" tone="warning">
          {isDownloaded
            ? 'This line has been cut'
            : "This line isn't on the phone yet"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: space.md },
});
