import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** On a narrower phone, five labels fit only at their normal size. */
const MIN_WIDTH_FOR_SCALED_LABELS = 360;

interface ControlPanelProps {
  /** The strip above the controls; its children are spread along a row. */
  status?: ReactNode;
  children: ReactNode;
}

export function ControlPanel({
  status,
  children,
}: ControlPanelProps): ReactElement {
  const palette = usePalette();
  const border = { borderColor: palette.hairline };
  return (
    <View style={[styles.panel, border, { backgroundColor: palette.card }]}>
      {status !== undefined && (
        <View style={[styles.status, border]}>{status}</View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

/** The end of a status strip. It is truncated, so that the panel's height never changes mid-scene. */
export function PanelHint({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant="captionBold"
      tone="quiet"
      numberOfLines={1}
      style={styles.hint}
    >
      {children}
    </AppText>
  );
}

interface PanelButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function PanelButton({
  icon: Icon,
  label,
  onPress,
  isDisabled,
  isActive,
}: PanelButtonProps & {
  /** When given, the button is a switch. */
  isActive?: boolean;
}): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const tone = isActive ? 'accent' : 'text';
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon size={22} color={palette[tone]} />
      <AppText
        variant="micro"
        tone={tone}
        maxFontSizeMultiplier={width < MIN_WIDTH_FOR_SCALED_LABELS ? 1 : 1.2}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function PanelMainButton({
  icon: Icon,
  label,
  onPress,
  isDisabled,
  fill = 'accentFill',
}: PanelButtonProps & { fill?: 'accentFill' | 'dangerFill' }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.mainButton, { backgroundColor: palette[fill] }]}
    >
      <Icon size={26} color={palette.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.panel, borderWidth: 1 },
  status: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
  },
  hint: { flex: 1, textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: 2,
    padding: space.sm,
  },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  mainButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
