import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: 'text' | 'quiet' | 'accent' | 'danger';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon size={22} color={palette[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
