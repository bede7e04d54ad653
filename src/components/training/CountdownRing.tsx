import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatDuration } from '../../constants/format';
import { usePalette } from '../../theme/appearance';
import { AppText } from '../ui';

const MAX_DIAMETER = 168;
const MIN_DIAMETER = 104;
const STROKE_WIDTH = 6;

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
}

export function CountdownRing({
  remainingSeconds,
  totalSeconds,
}: CountdownRingProps): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const diameter = Math.max(MIN_DIAMETER, Math.min(MAX_DIAMETER, height / 5));
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      role="timer"
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.hairline} />
          <Circle
            {...circle}
            stroke={palette.accentFill}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={
              circumference * (1 - remainingSeconds / totalSeconds)
            }
          />
        </Svg>
      </View>
      <AppText
        variant="display"
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
      >
        {formatDuration(remainingSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
