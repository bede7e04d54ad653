import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { space, type TextVariant } from '../../theme/tokens';
import { AppText } from './AppText';

const LAMP_COLORS = {
  go: 'accentFill',
  standby: 'warningFill',
  recording: 'dangerFill',
  off: 'quiet',
} as const;

interface CueLampProps {
  state: keyof typeof LAMP_COLORS;
  /** Required, because colour alone must not carry the state. */
  label: string;
  variant?: TextVariant;
}

export function CueLamp({
  state,
  label,
  variant = 'captionBold',
}: CueLampProps): ReactElement {
  const color = usePalette()[LAMP_COLORS[state]];
  const glow = state === 'off' ? null : { boxShadow: `0 0 8px 1px ${color}80` };
  return (
    <View style={styles.row}>
      <View style={[styles.lamp, { backgroundColor: color }, glow]} />
      <AppText variant={variant}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexShrink: 1,
  },
  lamp: { width: 10, height: 10, borderRadius: 5 },
});
