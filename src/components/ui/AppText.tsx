import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../../theme/appearance';
import { typeScale, type TextVariant } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'quiet' | 'accent' | 'warning' | 'danger' | 'onAccent';
  isCentered?: boolean;
}

const SCRIPT_VARIANTS: readonly TextVariant[] = [
  'dialogue',
  'currentLine',
  'speaker',
  'direction',
];

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, scriptTextScale } = useAppearance();
  const font = typeScale[variant];
  const scale = SCRIPT_VARIANTS.includes(variant) ? scriptTextScale : 1;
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
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
