import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const { palette, isDark } = useAppearance();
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
              { borderColor: palette.field },
              isSelected && selectedColors,
            ]}
          >
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              tone={isSelected ? 'text' : 'quiet'}
              maxFontSizeMultiplier={1.4}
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
    paddingHorizontal: space.xs,
    borderWidth: 3,
    borderRadius: corner.md,
  },
});
