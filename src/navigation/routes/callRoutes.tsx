import { CallScreen } from '../../screens/CallScreen';
import { Stack } from '../Stack';

export const callRoutes = (
  // Closing the screen leaves the call, which a stray swipe must not do.
  <Stack.Screen name="Call" options={{ gestureEnabled: false }}>
    {({ navigation, route }) => (
      <CallScreen {...route.params} onBack={navigation.goBack} />
    )}
  </Stack.Screen>
);
