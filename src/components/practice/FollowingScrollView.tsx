import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useElapsedFraction } from '../../hooks/rehearsal/useElapsedFraction';
import { space } from '../../theme/tokens';
import { DrawDistanceContext } from './LazyWordFlow';

/** How far down the viewport the word being said is kept. */
export const READING_POSITION = 0.4;
/** The share of the viewport left to the cue when the line needs the room. */
export const CUE_HEIGHT_SHARE = 0.2;
/** How many viewports of a long line are drawn from the one that is scrolled to. */
const DRAWN_VIEWPORT_COUNT = 3;

interface FollowingScrollViewProps {
  header: ReactNode;
  /** How much of `children` has been said, from 0 to 1. */
  progress: number;
  /** While set, elapsed time replaces `progress`: playback reports no word positions. */
  playbackDurationMs?: number;
  onPress?(): void;
  children: ReactNode;
}

/** Centres a short line, and scrolls through a long one as it is said. */
export function FollowingScrollView({
  header,
  progress: spokenProgress,
  playbackDurationMs,
  onPress,
  children,
}: FollowingScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [viewportIndex, setViewportIndex] = useState(0);
  const isOverflowing = headerHeight + bodyHeight > viewportHeight;
  const progress =
    useElapsedFraction(isOverflowing ? playbackDurationMs : undefined) ??
    spokenProgress;
  const scrollOffset = Math.max(
    0,
    headerHeight - CUE_HEIGHT_SHARE * viewportHeight,
    headerHeight + progress * bodyHeight - READING_POSITION * viewportHeight,
  );
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: progress > 0 });
  }, [scrollOffset, progress]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      scrollEventThrottle={100}
      onScroll={event =>
        setViewportIndex(
          Math.floor(
            event.nativeEvent.contentOffset.y / Math.max(1, viewportHeight),
          ),
        )
      }
      contentContainerStyle={styles.content}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.surface}
      >
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </View>
        <View
          onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        >
          <DrawDistanceContext
            value={(viewportIndex + DRAWN_VIEWPORT_COUNT) * viewportHeight}
          >
            {children}
          </DrawDistanceContext>
        </View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  surface: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
