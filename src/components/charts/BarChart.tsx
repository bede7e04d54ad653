import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';
import type { Bar } from './BarPlot';

const BarPlot = lazy(async () => ({
  default: (await import('./BarPlot')).BarPlot,
}));

interface BarChartProps {
  /** What a screen reader says in place of the chart, so it includes the values. */
  label: string;
  bars: readonly Bar[];
  /** Defaults to the greatest value. */
  maxValue?: number;
  height?: number;
}

/** Fills its parent's width, and loads the chart library when first shown. */
export function BarChart({
  label,
  bars,
  maxValue = Math.max(1, ...bars.map(bar => bar.value)),
  height = 72,
}: BarChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View aria-hidden style={[styles.plot, { height }]}>
        {width > 0 && bars.length > 0 && (
          <Suspense>
            <BarPlot
              bars={bars}
              maxValue={maxValue}
              width={width}
              height={height}
            />
          </Suspense>
        )}
      </View>
      {bars.some(bar => bar.label) && (
        <View aria-hidden style={styles.labels}>
          {bars.map((bar, index) => (
            <AppText
              key={index}
              variant="micro"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              isCentered
              style={styles.label}
            >
              {bar.label}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', gap: space.xs },
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
