import { AboutCuelightScreen } from '../../screens/AboutCuelightScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { AppSettingsScreen } from '../../screens/AppSettingsScreen';
import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings">
      {({ navigation }) => (
        <AppSettingsScreen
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
      {({ navigation }) => <AboutCuelightScreen onBack={navigation.goBack} />}
    </Stack.Screen>
  </>
);
