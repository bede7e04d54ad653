import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/appearance';
import { MAX_CONTENT_WIDTH, corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { QueuedModal } from './QueuedModal';

const ENTRANCE_OFFSET = 48;

interface SheetProps {
  title: string;
  onClose(): void;
  headerRight?: ReactNode;
  footer?: ReactNode;
  /** Pass false for a virtualized list; the sheet then takes its full height. */
  isScrollable?: boolean;
  /** Pass false for rows, which bring their own padding. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  headerRight,
  footer,
  isScrollable = true,
  isPadded = true,
  children,
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));

  // The Modal itself is not animated: iOS cannot present one while another is animating out.
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return (
    <QueuedModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          {
            backgroundColor: palette.scrim,
            paddingTop: insets.top + space.xxl,
          },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            {
              backgroundColor: palette.card,
              paddingBottom: insets.bottom + space.md,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {title}
            </AppText>
            {headerRight}
            <IconButton icon={X} label="Close" tone="quiet" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isPadded && styles.padded}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  padded: {
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    gap: space.md,
  },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
});
