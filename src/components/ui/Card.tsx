import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Uses the tint that marks the actor's own lines. */
  isHighlighted?: boolean;
}

export function Card({
  isHighlighted = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = isHighlighted ? palette.accentSurface : palette.card;
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.md, padding: space.lg, gap: space.sm },
});
