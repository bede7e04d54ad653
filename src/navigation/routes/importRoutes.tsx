import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useShareImportedScript } from '../../hooks/troupes/useShareScript';
import { ImportPasteScreen } from '../../screens/ImportPasteScreen';
import { ImportPhotosScreen } from '../../screens/ImportPhotosScreen';
import { ImportPreviewScreen } from '../../screens/ImportPreviewScreen';
import { ImportScreen } from '../../screens/ImportScreen';
import { Stack, type StackParams } from '../Stack';

function ImportRoute({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Import'>): ReactElement {
  const { routes } = navigation.getState();
  const flow = {
    ...route.params,
    firstRouteIndex: routes.findIndex(({ key }) => key === route.key),
  };
  return (
    <ImportScreen
      isDraft={flow.draftOfScriptId !== undefined}
      onBack={navigation.goBack}
      onPaste={() => navigation.navigate('ImportPaste', { flow })}
      onPhotograph={() => navigation.navigate('ImportPhotos', { flow })}
      onRead={source => navigation.navigate('ImportPreview', { flow, source })}
    />
  );
}

function ImportPreviewRoute({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'ImportPreview'>): ReactElement {
  const { flow, source } = route.params;
  const { firstRouteIndex, draftOfScriptId } = flow;
  const shareImportedScript = useShareImportedScript(flow.troupeId ?? null);

  const replaceFlowWithScript = (scriptId: string): void => {
    shareImportedScript(scriptId);
    // Keeping their keys keeps the earlier screens mounted.
    const earlierRoutes = navigation
      .getState()
      .routes.slice(0, firstRouteIndex)
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({
      index: earlierRoutes.length,
      routes: [...earlierRoutes, { name: 'Script', params: { scriptId } }],
    });
  };

  return (
    <ImportPreviewScreen
      source={source}
      draftOfScriptId={draftOfScriptId}
      onBack={navigation.goBack}
      onPaste={() => navigation.replace('ImportPaste', { flow })}
      onRead={nextSource =>
        navigation.replace('ImportPreview', { flow, source: nextSource })
      }
      onAdded={replaceFlowWithScript}
      onCompare={(scriptId, draft) =>
        navigation.navigate('DraftReview', { scriptId, draft })
      }
    />
  );
}

export const importRoutes = (
  <>
    <Stack.Screen name="Import" component={ImportRoute} />
    <Stack.Screen name="ImportPaste">
      {({ navigation, route }) => (
        <ImportPasteScreen
          onBack={navigation.goBack}
          onRead={source =>
            navigation.navigate('ImportPreview', { ...route.params, source })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="ImportPhotos">
      {({ navigation, route }) => (
        <ImportPhotosScreen
          onBack={navigation.goBack}
          onRead={source =>
            navigation.navigate('ImportPreview', { ...route.params, source })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="ImportPreview" component={ImportPreviewRoute} />
  </>
);
