import { RehearseScreen } from '../../screens/RehearseScreen';
import { Stack } from '../Stack';

export const rehearsalRoutes = (
  <Stack.Screen name="Rehearse">
    {({ navigation, route }) => (
      <RehearseScreen {...route.params} onBack={navigation.goBack} />
    )}
  </Stack.Screen>
);
