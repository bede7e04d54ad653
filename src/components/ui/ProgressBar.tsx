import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({
  fraction,
  label,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.hairline }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: palette.accentFill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2 },
});
