import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { OVERLAY_STYLE } from './overlayStyle';
import { PrompterText } from './PrompterText';
import { SlateText } from './SlateText';

const LANDSCAPE_WIDTH_SHARE = 0.4;
const MAX_PORTRAIT_HEIGHT_SHARE = 0.5;
const HEIGHT_EMS = 9;

/** The teleprompter's card, which can be dragged anywhere in its parent. */
export function MovablePrompter({ tape }: { tape: SelfTape }): ReactElement {
  const { prompterFontSize } = tape.preferences.value;
  const { prompterPosition, movePrompter } = tape;
  const { isPortrait } = tape.details;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const size = {
    width: area.width * (isPortrait ? 1 : LANDSCAPE_WIDTH_SHARE),
    height: Math.min(
      area.height * (isPortrait ? MAX_PORTRAIT_HEIGHT_SHARE : 1),
      HEIGHT_EMS * prompterFontSize,
    ),
  };
  const freeWidth = area.width - size.width;
  const freeHeight = area.height - size.height;
  const position = useSharedValue(prompterPosition);
  useEffect(() => position.set(prompterPosition), [position, prompterPosition]);

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      const { x, y } = position.get();
      position.set({
        x: freeWidth > 0 ? clamp(x + changeX / freeWidth, 0, 1) : x,
        y: freeHeight > 0 ? clamp(y + changeY / freeHeight, 0, 1) : y,
      });
    })
    .onEnd(() => scheduleOnRN(movePrompter, position.get()));
  const tap = Gesture.Tap().runOnJS(true).onStart(tape.reader.advance);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x * freeWidth },
      { translateY: position.get().y * freeHeight },
    ],
  }));

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {area.width > 0 && (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          <Animated.View
            role="region"
            aria-label="Teleprompter"
            style={[styles.card, size, positionStyle]}
          >
            {tape.target.isSlate ? (
              <SlateText tape={tape} />
            ) : (
              <PrompterText tape={tape} height={size.height} />
            )}
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  card: { ...OVERLAY_STYLE, position: 'absolute', overflow: 'hidden' },
});
