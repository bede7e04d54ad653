import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { splitLineText } from '../../memory/lineText';
import { usePalette } from '../../theme/appearance';
import { fontFamily } from '../../theme/tokens';
import { AppText } from '../ui';

/** A speech, with its directions set apart in italics. */
export function SpeechText({
  text,
  ...textProps
}: { text: string } & ComponentProps<typeof AppText>): ReactElement {
  const palette = usePalette();
  return (
    <AppText variant="dialogue" {...textProps}>
      {splitLineText(text).map((segment, index) =>
        segment.kind === 'spoken' ? (
          segment.text
        ) : (
          <Text
            key={index}
            style={[styles.direction, { color: palette.quiet }]}
          >
            ({segment.text})
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  direction: { fontFamily: fontFamily.italic },
});
