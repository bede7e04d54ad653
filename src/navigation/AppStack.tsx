import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppearance } from '../theme/appearance';
import { IncomingFileListener } from './IncomingFileListener';
import { editingRoutes } from './routes/editingRoutes';
import { importRoutes } from './routes/importRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { rehearsalRoutes } from './routes/rehearsalRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './Stack';

export function AppStack(): ReactElement {
  const { palette, isDark } = useAppearance();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette, isDark]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName="Library"
        screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      >
        {libraryRoutes}
        {editingRoutes}
        {importRoutes}
        {rehearsalRoutes}
        {settingsRoutes}
      </Stack.Navigator>
      <IncomingFileListener />
    </NavigationContainer>
  );
}
