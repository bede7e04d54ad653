import { GuidedSessionScreen } from '../../screens/GuidedSessionScreen';
import { Stack } from '../Stack';

export const guidedRoutes = (
  <Stack.Screen name="GuidedSession">
    {({ navigation, route: { params } }) => (
      <GuidedSessionScreen
        {...params}
        onBack={navigation.goBack}
        onOpenResult={attemptId =>
          navigation.navigate('TestResult', { ...params, attemptId })
        }
      />
    )}
  </Stack.Screen>
);
