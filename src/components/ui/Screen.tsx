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
import { MAX_CONTENT_WIDTH, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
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
          <ScreenHeader
            title={title}
            left={
              onBack ? (
                <IconButton
                  icon={ChevronLeft}
                  label="Go back"
                  onPress={onBack}
                />
              ) : (
                headerLeft
              )
            }
            right={headerRight}
          />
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
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
