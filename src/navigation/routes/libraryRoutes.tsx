import { LibraryScreen } from '../../screens/LibraryScreen';
import { ScriptScreen } from '../../screens/ScriptScreen';
import { Stack } from '../Stack';

export const libraryRoutes = (
  <>
    <Stack.Screen name="Library">
      {({ navigation }) => (
        <LibraryScreen
          onImport={() => navigation.navigate('Import')}
          onOpenScript={scriptId => navigation.navigate('Script', { scriptId })}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Script">
      {({ navigation, route }) => (
        <ScriptScreen
          {...route.params}
          onBack={navigation.goBack}
          onRehearse={target => navigation.navigate('Rehearse', target)}
        />
      )}
    </Stack.Screen>
  </>
);
