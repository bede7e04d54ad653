import { ListenScreen } from '../../screens/ListenScreen';
import { Stack } from '../Stack';

export const listenRoutes = (
  <Stack.Screen name="Listen">
    {({ navigation, route: { params } }) => (
      <ListenScreen
        target={params}
        onRecordCues={cues =>
          navigation.navigate('RecordCues', {
            ...cues,
            scriptId: params.scriptId,
          })
        }
        onBack={navigation.goBack}
      />
    )}
  </Stack.Screen>
);
