import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { shallow, useShallow } from 'zustand/shallow';
import type { CollectionDefinition } from '../services/sync/operations';
import type {
  CollectionState,
  SyncedCollection,
} from '../services/sync/SyncedCollection';
import type { SyncedRecord } from '../types/records';
import { useSession } from './useServices';

/** Like useCollection, for a list whose length varies. The result is stable between changes. */
export function useCollections<T extends SyncedRecord>(
  definitions: readonly CollectionDefinition<T>[],
): CollectionState<T>[] {
  const { store } = useSession();
  const requested = definitions.map(definition =>
    store.getCollection(definition),
  );
  const [collections, setCollections] = useState(requested);
  if (!shallow(collections, requested)) {
    setCollections(requested);
  }

  useEffect(() => {
    const releaseCallbacks = collections.map(collection => collection.retain());
    return () => releaseCallbacks.forEach(release => release());
  }, [collections]);

  const subscribe = useCallback(
    (listener: () => void) => {
      const stopCallbacks = collections.map(({ state }) =>
        state.subscribe(listener),
      );
      return () => stopCallbacks.forEach(stop => stop());
    },
    [collections],
  );
  const getStates = useShallow((sources: SyncedCollection<T>[]) =>
    sources.map(({ state }) => state.getState()),
  );
  return useSyncExternalStore(subscribe, () => getStates(requested));
}
