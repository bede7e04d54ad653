import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { usePalette } from '../../theme/appearance';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.72;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  value: number;
  /** A few characters, shown under the bar. */
  label?: string;
  /** Draws the bar in grey instead of the accent colour. */
  isMuted?: boolean;
}

interface BarPlotProps {
  bars: readonly Bar[];
  maxValue: number;
  width: number;
  height: number;
}

export function BarPlot({
  bars,
  maxValue,
  width,
  height,
}: BarPlotProps): ReactElement {
  const palette = usePalette();
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const spacing = columnWidth - barWidth;
  const minValue = (maxValue * MIN_BAR_HEIGHT) / height;
  return (
    <GiftedBarChart
      data={bars.map(({ value, isMuted }) => ({
        value: Math.max(value, minValue),
        frontColor: isMuted ? palette.hairline : palette.accentFill,
      }))}
      maxValue={maxValue}
      width={width}
      height={height}
      barWidth={barWidth}
      barBorderRadius={4}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={0}
      yAxisExtraHeight={0}
      // The hidden axis is the left margin that centres each bar in its column.
      yAxisLabelWidth={spacing / 2}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disablePress
      disableScroll
    />
  );
}
