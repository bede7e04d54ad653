import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../../theme/appearance';
import { typeScale, type TextVariant } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'quiet' | 'accent' | 'warning' | 'danger' | 'onAccent';
  isCentered?: boolean;
}

/** How much of the script text setting applies. Names grow least, which leaves the room to the words. */
const SCRIPT_SCALE_WEIGHTS: Partial<Record<TextVariant, number>> = {
  dialogue: 1,
  currentLine: 1,
  direction: 1,
  speaker: 0.4,
};

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, scriptTextScale } = useAppearance();
  const font = typeScale[variant];
  const scale =
    1 + (scriptTextScale - 1) * (SCRIPT_SCALE_WEIGHTS[variant] ?? 0);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        font,
        {
          color: palette[tone],
          fontSize: font.fontSize * scale,
          lineHeight: font.lineHeight * scale,
        },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
