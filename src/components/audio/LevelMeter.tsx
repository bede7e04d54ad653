import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';
import type { InputLevel } from '../../device/recordingDevices';
import { usePalette } from '../../theme/appearance';

const SEGMENT_COUNT = 30;
const SEGMENT_PITCH_PERCENT = 100 / SEGMENT_COUNT;
const SEGMENT_WIDTH_PERCENT = 0.7 * SEGMENT_PITCH_PERCENT;
const MIN_LEVEL_DB = -60;
const WARNING_LEVEL_DB = -12;
const DANGER_LEVEL_DB = -4;

function countSegments(levelDb: number): number {
  return Math.round(SEGMENT_COUNT * clamp(1 - levelDb / MIN_LEVEL_DB, 0, 1));
}

interface LevelMeterProps {
  level: StoreApi<InputLevel>;
  height?: number;
}

/** Fills its parent's width. The bar is the RMS level, and one segment marks the peak. */
export function LevelMeter({
  level,
  height = 14,
}: LevelMeterProps): ReactElement {
  const palette = usePalette();
  const litCount = useStore(level, ({ rmsDb }) => countSegments(rmsDb));
  const peakIndex = useStore(level, ({ peakDb }) => countSegments(peakDb) - 1);

  const getColor = (index: number): string => {
    if (index >= litCount && index !== peakIndex) {
      return palette.hairline;
    }
    if (index >= countSegments(DANGER_LEVEL_DB)) {
      return palette.dangerFill;
    }
    return index >= countSegments(WARNING_LEVEL_DB)
      ? palette.warningFill
      : palette.accentFill;
  };

  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(litCount * SEGMENT_PITCH_PERCENT)}
    >
      <Svg width="100%" height={height}>
        {range(SEGMENT_COUNT).map(index => (
          <Rect
            key={index}
            x={`${index * SEGMENT_PITCH_PERCENT}%`}
            width={`${SEGMENT_WIDTH_PERCENT}%`}
            height={height}
            rx={1.5}
            fill={getColor(index)}
          />
        ))}
      </Svg>
    </View>
  );
}
