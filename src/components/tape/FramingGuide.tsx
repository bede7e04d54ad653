import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line, Path } from 'react-native-svg';

/** A medium close-up: in landscape, the eyes are a third of the way down. */
export function FramingGuide({
  isPortrait,
}: {
  isPortrait: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={isPortrait ? '-45 -40 90 160' : '-80 0 160 90'}
      >
        <G fill="none" stroke="#FFFFFF" strokeOpacity={0.55} strokeWidth={0.35}>
          <Ellipse cx={0} cy={30} rx={14} ry={19} />
          <Path d="M-36 160V84C-36 64-24 60-8 55M36 160V84C36 64 24 60 8 55" />
          <Line x1={-22} x2={22} y1={30} y2={30} strokeDasharray="1 1.5" />
        </G>
      </Svg>
    </View>
  );
}
