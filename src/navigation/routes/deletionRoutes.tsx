import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { Stack } from '../Stack';

export const deletionRoutes = (
  <Stack.Screen name="DeleteAccount">
    {({ navigation }) => <DeleteAccountScreen onBack={navigation.goBack} />}
  </Stack.Screen>
);
