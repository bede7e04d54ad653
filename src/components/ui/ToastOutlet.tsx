import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useCurrentToast, useToast } from '../../hooks/useToast';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

/** Shows the current toast above the focused screen's footer. */
export function ToastOutlet(): ReactElement | null {
  const palette = usePalette();
  const toast = useCurrentToast();
  const { dismissToast } = useToast();
  const isFocused = useIsScreenFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      role="status"
      style={[
        styles.toast,
        { backgroundColor: palette.field, borderColor: palette.hairline },
      ]}
    >
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: corner.lg,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
});
