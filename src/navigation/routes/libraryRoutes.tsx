import { LibraryScreen } from '../../screens/LibraryScreen';
import { ScriptScreen } from '../../screens/ScriptScreen';
import { Stack } from '../Stack';

const PRACTICE_ROUTES = {
  learn: 'Learn',
  test: 'Test',
  listen: 'Listen',
  rehearse: 'Rehearse',
  selfTape: 'SelfTape',
} as const;
const SCRIPT_PAGE_ROUTES = {
  notes: 'Notes',
  plan: 'OffBookPlan',
  guidedSession: 'GuidedSession',
  recordCues: 'RecordCues',
  takes: 'Takes',
  castBoard: 'CastBoard',
} as const;
const SECTION_ROUTES = {
  train: 'Train',
  troupes: 'Troupes',
  feedback: 'Feedback',
  feed: 'Feed',
  account: 'Account',
  notes: 'Notebooks',
  settings: 'Settings',
} as const;

export const libraryRoutes = (
  <>
    <Stack.Screen name="Library">
      {({ navigation }) => (
        <LibraryScreen
          onImport={() => navigation.navigate('Import')}
          onResumeImport={({ id, draftOfScriptId }) => {
            // Accepting a draft returns to its script.
            if (draftOfScriptId !== undefined) {
              navigation.navigate('Script', { scriptId: draftOfScriptId });
            }
            navigation.navigate('ImportPreview', {
              flow: { firstRouteIndex: 1, draftOfScriptId },
              source: { kind: 'unfinished', importId: id },
            });
          }}
          onLearn={target => navigation.navigate('Learn', target)}
          onOpenPlan={scriptId =>
            navigation.navigate('OffBookPlan', { scriptId })
          }
          onOpenScript={scriptId => navigation.navigate('Script', { scriptId })}
          onRehearse={scriptId => {
            // Script goes on the stack first, so that Done leads to the other modes.
            navigation.navigate('Script', { scriptId });
            navigation.navigate('Rehearse', { scriptId });
          }}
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
