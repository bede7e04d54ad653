import { RehearseScreen } from '../../screens/RehearseScreen';
import { Stack } from '../Stack';

export const rehearsalRoutes = (
  <Stack.Screen name="Rehearse">
    {({ navigation, route }) => (
      <RehearseScreen
        {...route.params}
        onRecordCues={target =>
          navigation.navigate('RecordCues', {
            scriptId: route.params.scriptId,
            ...target,
          })
        }
        onBack={navigation.goBack}
      />
    )}
  </Stack.Screen>
);
