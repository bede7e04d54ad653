import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  /** At most one icon button. */
  left: ReactNode;
  right: ReactNode;
}

/** Centres the title, unless it needs the free room on the narrower side. */
export function ScreenHeader({
  title,
  left,
  right,
}: ScreenHeaderProps): ReactElement {
  const palette = usePalette();
  const [rightWidth, setRightWidth] = useState(
    right ? MIN_TOUCH_SIZE : space.md,
  );
  const widthDifference = rightWidth - MIN_TOUCH_SIZE;
  const spacer = (
    <View style={[styles.spacer, { maxWidth: Math.abs(widthDifference) }]} />
  );
  return (
    <View style={[styles.header, { borderColor: palette.hairline }]}>
      <View style={styles.left}>{left}</View>
      {widthDifference > 0 && spacer}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      {widthDifference < 0 && spacer}
      <View
        style={styles.right}
        onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  left: { width: MIN_TOUCH_SIZE },
  // Takes free room before the title does.
  spacer: { flexGrow: 1000 },
  title: { flexGrow: 1 },
  right: { flexDirection: 'row', minWidth: space.md },
});
