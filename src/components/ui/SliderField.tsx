import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from './AppText';

interface SliderFieldProps {
  label: string;
  value: number;
  /** The value with its unit, as in "40%". */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Runs once when the drag ends; persist the value here. */
  onCommit?(value: number): void;
}

export function SliderField({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  onCommit,
}: SliderFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <AppText variant="captionBold" tone="quiet">
        {label}
      </AppText>
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityLabel={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={palette.accentFill}
        maximumTrackTintColor={palette.hairline}
        thumbTintColor={palette.accentFill}
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        style={styles.slider}
      />
      <AppText variant="captionBold" tone="quiet" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  slider: { flex: 1, minWidth: 96, height: MIN_TOUCH_SIZE },
  value: { minWidth: 40, textAlign: 'right' },
});
