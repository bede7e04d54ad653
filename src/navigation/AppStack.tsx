import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppearance } from '../theme/appearance';
import { IncomingCallListener } from './IncomingCallListener';
import { IncomingFileListener } from './IncomingFileListener';
import { InviteLinkListener } from './InviteLinkListener';
import { accountRoutes } from './routes/accountRoutes';
import { callRoutes } from './routes/callRoutes';
import { deletionRoutes } from './routes/deletionRoutes';
import { editingRoutes } from './routes/editingRoutes';
import { feedRoutes } from './routes/feedRoutes';
import { guidedRoutes } from './routes/guidedRoutes';
import { importRoutes } from './routes/importRoutes';
import { learningRoutes } from './routes/learningRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { listenRoutes } from './routes/listenRoutes';
import { recordingRoutes } from './routes/recordingRoutes';
import { rehearsalRoutes } from './routes/rehearsalRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { tapeRoutes } from './routes/tapeRoutes';
import { trainingRoutes } from './routes/trainingRoutes';
import { troupeRoutes } from './routes/troupeRoutes';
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
        {learningRoutes}
        {accountRoutes}
        {trainingRoutes}
        {guidedRoutes}
        {recordingRoutes}
        {listenRoutes}
        {tapeRoutes}
        {troupeRoutes}
        {callRoutes}
        {feedRoutes}
        {deletionRoutes}
        {settingsRoutes}
      </Stack.Navigator>
      <IncomingFileListener />
      <InviteLinkListener />
      <IncomingCallListener />
    </NavigationContainer>
  );
}
