import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui';
import { darkPalette } from '../theme/palettes';
import { space } from '../theme/tokens';
import { useBundledFonts } from '../theme/useBundledFonts';

/** Shown instead of the app by a build that has no Firebase settings. */
export function MissingSettingsScreen({
  missingNames,
}: {
  missingNames: readonly string[];
}): ReactElement {
  const areFontsReady = useBundledFonts();
  return (
    <View style={styles.page}>
      {areFontsReady && (
        <>
          <AppText role="heading" variant="title">
            This build is missing its settings
          </AppText>
          <AppText tone="quiet">Set these in .env, then build again:</AppText>
          <AppText variant="direction" selectable>
            {missingNames.join('\n')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
    backgroundColor: darkPalette.page,
  },
});
