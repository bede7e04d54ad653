import { LibraryScreen } from '../../screens/LibraryScreen';
import { ScriptScreen } from '../../screens/ScriptScreen';
import { Stack } from '../Stack';

const PRACTICE_ROUTES = { rehearse: 'Rehearse' } as const;
const SCRIPT_PAGE_ROUTES = { notes: 'Notes' } as const;
const SECTION_ROUTES = { notes: 'Notebooks', settings: 'Settings' } as const;

export const libraryRoutes = (
  <>
    <Stack.Screen name="Library">
      {({ navigation }) => (
        <LibraryScreen
          onImport={() => navigation.navigate('Import')}
          onOpenScript={scriptId => navigation.navigate('Script', { scriptId })}
          onOpenSection={section =>
            navigation.navigate(SECTION_ROUTES[section])
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Script">
      {({ navigation, route: { params } }) => (
        <ScriptScreen
          {...params}
          onBack={navigation.goBack}
          onPractice={(mode, target) =>
            navigation.navigate(PRACTICE_ROUTES[mode], target)
          }
          onOpenPage={page =>
            page === 'newDraft'
              ? navigation.navigate('Import', {
                  draftOfScriptId: params.scriptId,
                })
              : navigation.navigate(SCRIPT_PAGE_ROUTES[page], {
                  scriptId: params.scriptId,
                })
          }
        />
      )}
    </Stack.Screen>
  </>
);
