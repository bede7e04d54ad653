import { SelfTapeScreen } from '../../screens/SelfTapeScreen';
import { StorageScreen } from '../../screens/StorageScreen';
import { TakesScreen } from '../../screens/TakesScreen';
import { Stack } from '../Stack';

export const tapeRoutes = (
  <>
    <Stack.Screen name="SelfTape" options={{ orientation: 'all' }}>
      {({ navigation, route: { params } }) => (
        <SelfTapeScreen
          target={params}
          onChangeTarget={navigation.setParams}
          onOpenTakes={() =>
            navigation.navigate('Takes', { scriptId: params.scriptId })
          }
          onOpenStorage={() => navigation.navigate('Storage')}
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Takes" options={{ orientation: 'all' }}>
      {({ navigation, route: { params } }) => (
        <TakesScreen
          {...params}
          onPost={takeId => navigation.navigate('NewPost', { takeId })}
          onRecord={target =>
            navigation.navigate('SelfTape', target, { pop: true })
          }
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Storage">
      {({ navigation }) => (
        <StorageScreen
          onOpenTakes={scriptId => navigation.navigate('Takes', { scriptId })}
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
  </>
);
