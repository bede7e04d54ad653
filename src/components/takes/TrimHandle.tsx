import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveTrimEdge } from '../../services/tape/trim';
import { darkPalette } from '../../theme/palettes';
import { corner, MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { Take, Trim } from '../../types/take';
import { formatTimecode } from './takeText';

export const HANDLE_WIDTH = 14;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - HANDLE_WIDTH) / 2;
const ACCESSIBILITY_STEP_MS = 250;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimHandleProps {
  edge: keyof Trim;
  take: Take;
  animatedTrim: SharedValue<Trim>;
  pointsPerMs: number;
  onChange(trim: Trim): void;
  /** Runs once when the drag ends. */
  onCommit(trim: Trim): void;
}

export function TrimHandle({
  edge,
  take,
  animatedTrim,
  pointsPerMs,
  onChange,
  onCommit,
}: TrimHandleProps): ReactElement {
  const { durationMs } = take;
  const isStart = edge === 'trimStartMs';
  /** The finger's screen position that corresponds to time 0. */
  const originX = useSharedValue(0);
  const drag = Gesture.Pan()
    .activeOffsetX([-2, 2])
    .onBegin(({ absoluteX }) =>
      originX.set(absoluteX - animatedTrim.get()[edge] * pointsPerMs),
    )
    .onUpdate(({ absoluteX }) => {
      const timeMs = (absoluteX - originX.get()) / pointsPerMs;
      const trim = moveTrimEdge(animatedTrim.get(), edge, timeMs, durationMs);
      animatedTrim.set(trim);
      scheduleOnRN(onChange, trim);
    })
    .onEnd(() => scheduleOnRN(onCommit, animatedTrim.get()));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedTrim.get()[edge] * pointsPerMs }],
  }));

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const timeMs = take[edge] + direction * ACCESSIBILITY_STEP_MS;
    onCommit(moveTrimEdge(take, edge, timeMs, durationMs));
  };

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="slider"
        aria-label={isStart ? 'Trim start' : 'Trim end'}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={take[edge]}
        aria-valuetext={formatTimecode(take[edge])}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={[styles.target, !isStart && styles.endTarget, positionStyle]}
      >
        <View style={[styles.handle, !isStart && styles.mirrored]}>
          <View style={styles.grip} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -TOUCH_MARGIN,
    paddingHorizontal: TOUCH_MARGIN,
  },
  endTarget: { left: HANDLE_WIDTH - TOUCH_MARGIN },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: corner.sm,
    borderBottomLeftRadius: corner.sm,
    backgroundColor: darkPalette.accentFill,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  grip: {
    width: 2,
    height: 16,
    borderRadius: 1,
    backgroundColor: darkPalette.onAccent,
  },
});
