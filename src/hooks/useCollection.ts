import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { CollectionDefinition } from '../services/sync/operations';
import type { CollectionState } from '../services/sync/SyncedCollection';
import type { SyncedRecord } from '../types/records';
import { useSession } from './useServices';

/** Reads the phone's copy of a collection and, while `isLive`, follows the server. */
export function useCollection<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
  isLive: boolean = true,
): CollectionState<T> {
  const collection = useSession().store.getCollection(definition);
  useEffect(
    () => (isLive ? collection.retain() : undefined),
    [collection, isLive],
  );
  return useStore(collection.state);
}
