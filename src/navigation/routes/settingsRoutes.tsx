import { AboutScreen } from '../../screens/AboutScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings">
      {({ navigation }) => (
        <SettingsScreen
          onBack={navigation.goBack}
          onOpenStorage={() => navigation.navigate('Storage')}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
          onOpenBlockedPeople={() => navigation.navigate('BlockedPeople')}
          onOpenAbout={() => navigation.navigate('About')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Privacy">
      {({ navigation }) => <PrivacyScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="About">
      {({ navigation }) => <AboutScreen onBack={navigation.goBack} />}
    </Stack.Screen>
  </>
);
