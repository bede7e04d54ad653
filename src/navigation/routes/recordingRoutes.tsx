import { RecordCuesScreen } from '../../screens/RecordCuesScreen';
import { Stack } from '../Stack';

export const recordingRoutes = (
  <Stack.Screen name="RecordCues">
    {({ navigation, route }) => (
      <RecordCuesScreen
        {...route.params}
        onSelectCharacter={characterId =>
          navigation.push('RecordCues', { ...route.params, characterId })
        }
        onBack={navigation.goBack}
      />
    )}
  </Stack.Screen>
);
