import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { AppearanceContext } from '../../theme/appearance';
import { darkPalette, lightPalette } from '../../theme/palettes';
import { useBundledFonts } from '../../theme/useBundledFonts';

export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isLoaded, value } = useStore(useServices().displaySettings.state);
  const { theme, scriptTextScale } = value;
  const systemTheme = useColorScheme();
  const areFontsReady = useBundledFonts();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const appearance = useMemo(
    () => ({
      isDark,
      scriptTextScale,
      palette: isDark ? darkPalette : lightPalette,
    }),
    [isDark, scriptTextScale],
  );
  return (
    <AppearanceContext value={appearance}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.page, { backgroundColor: appearance.palette.page }]}>
        {isLoaded && areFontsReady ? children : null}
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
