import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkPalette } from '../../theme/palettes';
import { corner } from '../../theme/tokens';
import { AppText } from '../ui';

export function Countdown({ seconds }: { seconds: number }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.centered, styles.disc]}>
        <AppText
          role="timer"
          aria-live="assertive"
          variant="display"
          allowFontScaling={false}
          style={styles.number}
        >
          {seconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    width: 132,
    height: 132,
    borderRadius: corner.pill,
    backgroundColor: darkPalette.scrim,
  },
  number: { fontSize: 80, lineHeight: 96 },
});
