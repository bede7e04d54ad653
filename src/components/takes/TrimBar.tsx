import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { TakePlayback } from '../../hooks/tape/useTakePlayback';
import { useThumbnails } from '../../hooks/tape/useThumbnails';
import { usePalette } from '../../theme/appearance';
import { darkPalette } from '../../theme/palettes';
import { corner, space } from '../../theme/tokens';
import type { Take, Trim } from '../../types/take';
import { AppText } from '../ui';
import { formatTimecode } from './takeText';
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle';

const EDGES = ['trimStartMs', 'trimEndMs'] as const;

interface TrimBarProps {
  take: Take;
  playback: TakePlayback;
  onTrim(trim: Trim): void;
}

/** A filmstrip with a handle at each end. A tap or drag between them moves the playhead. */
export function TrimBar({
  take,
  playback: { positionMs, showFrame },
  onTrim,
}: TrimBarProps): ReactElement {
  const palette = usePalette();
  const { trimStartMs, trimEndMs, durationMs } = take;
  const thumbnailUris = useThumbnails(take);
  const [stripWidth, setStripWidth] = useState(0);
  const pointsPerMs = stripWidth / durationMs;
  const animatedTrim = useSharedValue<Trim>({ trimStartMs, trimEndMs });
  const [displayedTrim, setDisplayedTrim] = useState<Trim>(take);
  useEffect(() => {
    animatedTrim.set({ trimStartMs, trimEndMs });
    setDisplayedTrim({ trimStartMs, trimEndMs });
  }, [animatedTrim, trimStartMs, trimEndMs]);

  const scrubTo = ({ x }: { x: number }): void =>
    showFrame(clamp(x / pointsPerMs, 0, durationMs));
  const scrub = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(scrubTo),
    Gesture.Tap().runOnJS(true).onStart(scrubTo),
  );
  // The side borders of the mask dim the parts that are cut.
  const maskStyle = useAnimatedStyle(() => ({
    borderLeftWidth: animatedTrim.get().trimStartMs * pointsPerMs,
    borderRightWidth: (durationMs - animatedTrim.get().trimEndMs) * pointsPerMs,
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positionMs.get() * pointsPerMs }],
  }));

  return (
    <>
      <View style={[styles.bar, { backgroundColor: palette.field }]}>
        <GestureDetector gesture={scrub}>
          <View
            aria-hidden
            style={styles.strip}
            onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
          >
            {thumbnailUris.map((uri, index) => (
              <Image key={index} source={{ uri }} style={styles.thumbnail} />
            ))}
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}
            >
              <View style={styles.selection} />
            </Animated.View>
            <Animated.View style={[styles.playhead, playheadStyle]} />
          </View>
        </GestureDetector>
        {EDGES.map(edge => (
          <TrimHandle
            key={edge}
            edge={edge}
            take={take}
            animatedTrim={animatedTrim}
            pointsPerMs={pointsPerMs}
            onChange={trim => {
              setDisplayedTrim(trim);
              showFrame(trim[edge]);
            }}
            onCommit={onTrim}
          />
        ))}
      </View>
      <View style={styles.times}>
        {[
          formatTimecode(displayedTrim.trimStartMs),
          `${formatTimecode(displayedTrim.trimEndMs - displayedTrim.trimStartMs)} after trim`,
          formatTimecode(displayedTrim.trimEndMs),
        ].map((text, index) => (
          <AppText key={index} variant="caption" tone="quiet">
            {text}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 48, marginTop: space.md, borderRadius: corner.sm },
  strip: { flex: 1, flexDirection: 'row', marginHorizontal: HANDLE_WIDTH },
  thumbnail: { flex: 1 },
  mask: { borderColor: darkPalette.scrim },
  selection: {
    flex: 1,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: darkPalette.accentFill,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: darkPalette.text,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.sm,
  },
});
