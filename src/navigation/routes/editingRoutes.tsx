import { DraftReviewScreen } from '../../screens/DraftReviewScreen';
import { NotebooksScreen } from '../../screens/NotebooksScreen';
import { NotesScreen } from '../../screens/NotesScreen';
import { Stack } from '../Stack';

export const editingRoutes = (
  <>
    <Stack.Screen name="DraftReview">
      {({ navigation, route }) => (
        <DraftReviewScreen
          {...route.params}
          onBack={navigation.goBack}
          onDone={() =>
            navigation.popTo('Script', { scriptId: route.params.scriptId })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Notebooks">
      {({ navigation }) => (
        <NotebooksScreen
          onBack={navigation.goBack}
          onOpenNotes={scriptId => navigation.navigate('Notes', { scriptId })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Notes">
      {({ navigation, route: { params } }) => (
        <NotesScreen
          {...params}
          onBack={navigation.goBack}
          onOpenLine={lineId =>
            navigation.push('Script', { ...params, lineId })
          }
        />
      )}
    </Stack.Screen>
  </>
);
