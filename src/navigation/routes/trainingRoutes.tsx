import { RoutineScreen } from '../../screens/RoutineScreen';
import { TrainScreen } from '../../screens/TrainScreen';
import { Stack } from '../Stack';

export const trainingRoutes = (
  <>
    <Stack.Screen name="Train">
      {({ navigation }) => (
        <TrainScreen
          onBack={navigation.goBack}
          onOpenRoutine={routineId =>
            navigation.navigate('Routine', { routineId })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Routine">
      {({ navigation, route }) => (
        <RoutineScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
  </>
);
