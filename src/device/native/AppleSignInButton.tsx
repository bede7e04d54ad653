import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../theme/appearance';

const BUTTON_HEIGHT = 48;

/** App Review requires the system's own button. */
export function AppleSignInButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const { isDark } = useAppearance();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BUTTON_HEIGHT },
});
