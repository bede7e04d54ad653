import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { CollectionDefinition } from '../../services/sync/operations';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import type { SyncedRecord } from '../../types/records';
import { useSession } from '../useServices';

/**
 * Like useCollection, but a covered screen catches up only when it regains focus.
 * Otherwise every answer would render the lists of Script and Library beneath it.
 */
export function useFocusedCollection<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
): CollectionState<T> {
  const navigation = useNavigation();
  const collection = useSession().store.getCollection(definition);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopCallbacks = [
        collection.retain(),
        collection.state.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => stopCallbacks.forEach(stop => stop());
    },
    [collection, navigation],
  );
  return useSyncExternalStore(subscribe, collection.state.getState);
}
