import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/appearance';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  onBack?(): void;
  headerLeft?: ReactNode;
  /** At most two icon buttons. */
  headerRight?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Scrolls to the end when the content or the viewport resizes, as when the keyboard opens. */
  keepsEndVisible?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerLeft,
  headerRight,
  footer,
  isScrollable = true,
  keepsEndVisible = false,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const handleResize = keepsEndVisible
    ? () => scrollRef.current?.scrollToEnd({ animated: false })
    : undefined;
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: palette.page }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View style={[styles.header, { borderColor: palette.hairline }]}>
            <View style={[styles.headerSide, styles.headerLeft]}>
              {onBack && (
                <IconButton
                  icon={ChevronLeft}
                  label="Go back"
                  onPress={onBack}
                />
              )}
              {headerLeft}
            </View>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              isCentered
              style={styles.title}
            >
              {title}
            </AppText>
            <View style={[styles.headerSide, styles.headerRight]}>
              {headerRight}
            </View>
          </View>
        )}
        <View style={[styles.fill, styles.column]}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              onLayout={handleResize}
              onContentSizeChange={handleResize}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ToastOutlet />
        </View>
        {footer ? (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  headerSide: {
    flexGrow: 1,
    flexBasis: 2 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
  },
  // Holds one button, so it shrinks before a long title is truncated.
  headerLeft: { flexShrink: 100, minWidth: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
  headerRight: { justifyContent: 'flex-end' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
