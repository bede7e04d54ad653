import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  /** Draws a button in the accent colour. */
  isAccented?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isAccented = isSelected,
  isDisabled,
  icon: Icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const tone = isAccented ? 'accent' : 'text';
  const colors = isAccented
    ? { borderColor: palette.accent, backgroundColor: palette.accentTile }
    : { borderColor: palette.hairline };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        {Icon && <Icon size={15} color={palette[tone]} />}
        <AppText variant="caption" tone={tone} numberOfLines={2}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  children,
  isCentered = false,
}: {
  children: ReactNode;
  isCentered?: boolean;
}): ReactElement {
  return (
    <View style={[styles.group, isCentered && styles.centered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: corner.panel,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centered: { justifyContent: 'center' },
});
