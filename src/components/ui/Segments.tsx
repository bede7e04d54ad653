import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAppearance } from '../../theme/appearance';
import { corner } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A segment's share of the track, in characters: its label, up to where it wraps, plus its padding. */
function getWidthWeight(label: string): number {
  return Math.min(label.length, 13) + 6;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const { palette, isDark } = useAppearance();
  const isCompact = useIsCompact();
  const selectedColors = {
    backgroundColor: isDark ? palette.page : palette.card,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.field }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact && { flex: getWidthWeight(option.label) },
              { borderColor: palette.field },
              isSelected && selectedColors,
            ]}
          >
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              tone={isSelected ? 'text' : 'quiet'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.md },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 3,
    borderRadius: corner.md,
  },
});
