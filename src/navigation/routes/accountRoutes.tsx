import { AccountScreen } from '../../screens/AccountScreen';
import { Stack } from '../Stack';

export const accountRoutes = (
  <Stack.Screen name="Account">
    {({ navigation }) => (
      <AccountScreen
        onBack={navigation.goBack}
        onDeleteAccount={() => navigation.navigate('DeleteAccount')}
      />
    )}
  </Stack.Screen>
);
