import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import type { CollectionDefinition } from '../services/sync/operations';
import type { CollectionState } from '../services/sync/SyncedCollection';
import type { SyncedRecord } from '../types/records';
import { useSession } from './useServices';

/**
 * Reads the phone's copy of a collection and, while `isLive`, follows the server.
 * A covered screen renders its changes only when it regains focus.
 */
export function useCollection<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
  isLive: boolean = true,
): CollectionState<T> {
  const navigation = useContext(NavigationContext);
  const collection = useSession().store.getCollection(definition);
  useEffect(
    () => (isLive ? collection.retain() : undefined),
    [collection, isLive],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopCallbacks = [
        collection.state.subscribe(() => {
          if (navigation?.isFocused() ?? true) {
            listener();
          }
        }),
        navigation?.addListener('focus', listener),
      ];
      return () => stopCallbacks.forEach(stop => stop?.());
    },
    [collection, navigation],
  );
  return useSyncExternalStore(subscribe, collection.state.getState);
}
