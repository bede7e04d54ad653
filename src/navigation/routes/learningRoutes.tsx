import { LearnScreen } from '../../screens/LearnScreen';
import { OffBookPlanScreen } from '../../screens/OffBookPlanScreen';
import { TestResultScreen } from '../../screens/TestResultScreen';
import { TestScreen } from '../../screens/TestScreen';
import { createLinesScope } from '../../services/learning/scopes';
import { Stack } from '../Stack';

export const learningRoutes = (
  <>
    <Stack.Screen name="Learn">
      {({ navigation, route: { params } }) => (
        <LearnScreen
          target={params}
          onBack={navigation.goBack}
          onTest={scope =>
            navigation.replace('Test', { scriptId: params.scriptId, scope })
          }
          onOpenPlan={() =>
            navigation.popTo('OffBookPlan', { scriptId: params.scriptId })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Test">
      {({ navigation, route: { params } }) => (
        <TestScreen
          target={params}
          onBack={navigation.goBack}
          onFinish={attemptId =>
            navigation.popTo('TestResult', {
              scriptId: params.scriptId,
              attemptId,
            })
          }
          onOpenResult={attemptId =>
            navigation.navigate('TestResult', {
              scriptId: params.scriptId,
              attemptId,
            })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="TestResult">
      {({ navigation, route: { params } }) => (
        <TestResultScreen
          key={params.attemptId}
          {...params}
          onBack={navigation.goBack}
          onDrill={lineIds =>
            navigation.navigate('Learn', {
              scriptId: params.scriptId,
              scope: createLinesScope(lineIds),
            })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="OffBookPlan">
      {({ navigation, route: { params } }) => (
        <OffBookPlanScreen
          {...params}
          onBack={navigation.goBack}
          onLearn={scope => navigation.navigate('Learn', { ...params, scope })}
        />
      )}
    </Stack.Screen>
  </>
);
