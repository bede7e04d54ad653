import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accentFill', tone: 'onAccent' },
  secondary: { background: 'field', tone: 'text' },
  danger: { background: 'dangerSurface', tone: 'danger' },
  link: { background: null, tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!isBusy && Icon && <Icon size={18} color={palette[tone]} />}
      <AppText variant="label" tone={tone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
  },
});
