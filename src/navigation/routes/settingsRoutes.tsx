import { SettingsScreen } from '../../screens/SettingsScreen';
import { Stack } from '../Stack';

export const settingsRoutes = (
  <Stack.Screen name="Settings">
    {({ navigation }) => <SettingsScreen onBack={navigation.goBack} />}
  </Stack.Screen>
);
