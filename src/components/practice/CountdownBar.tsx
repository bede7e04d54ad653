import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';

/** Shrinks along the bottom of its card, from when it mounts. */
export function CountdownBar({
  durationMs,
}: {
  durationMs: number;
}): ReactElement {
  const palette = usePalette();
  const [scaleX] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX, durationMs]);
  return (
    <Animated.View
      style={[
        styles.bar,
        { backgroundColor: palette.accentFill, transform: [{ scaleX }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 6,
    height: 3,
    borderRadius: 2,
    transformOrigin: 'left',
  },
});
