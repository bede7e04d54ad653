import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  defineRecordings,
  defineRecordingShares,
  listSharingAuthorIds,
} from '../../services/recording/recordingCollections';
import { isRecordingUploaded } from '../../services/recording/recordings';
import type {
  CollectionState,
  SyncedCollection,
} from '../../services/sync/SyncedCollection';
import type { Recording } from '../../types/recording';
import type { Script } from '../../types/script';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

export type RecordingsByLineId = ReadonlyMap<string, Recording>;

function indexByLineId(recordings: readonly Recording[]): RecordingsByLineId {
  return new Map(recordings.map(recording => [recording.lineId, recording]));
}

/** What this account recorded in the script, with friends' readings on its phones. */
export function useOwnRecordings(scriptId: string): {
  isLoaded: boolean;
  hasSynced: boolean;
  recordingsByLineId: RecordingsByLineId;
} {
  const { isLoaded, hasSynced, records } = useCollection(
    defineRecordings(scriptId, useSession().userId),
  );
  return useMemo(
    () => ({ isLoaded, hasSynced, recordingsByLineId: indexByLineId(records) }),
    [isLoaded, hasSynced, records],
  );
}

/** Who shares their recordings of the script, the signed-in user included. */
export function useSharingAuthors(script: Script): {
  isLoaded: boolean;
  authorIds: readonly string[];
} {
  const { isLoaded, records } = useCollection(
    defineRecordingShares(script.id),
    script.troupeId !== null,
  );
  return useMemo(
    () => ({ isLoaded, authorIds: listSharingAuthorIds(script, records) }),
    [isLoaded, script, records],
  );
}

function useCollectionStates(
  collections: readonly SyncedCollection<Recording>[],
): CollectionState<Recording>[] {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopCallbacks = collections.flatMap(collection => [
        collection.retain(),
        collection.state.subscribe(listener),
      ]);
      return () => stopCallbacks.forEach(stop => stop());
    },
    [collections],
  );
  const getStates = useShallow((sources: typeof collections) =>
    sources.map(({ state }) => state.getState()),
  );
  return useSyncExternalStore(subscribe, () => getStates(collections));
}

/** The uploaded recordings that other members share. An author with none is left out. */
export function useSharedRecordings(script: Script): {
  isLoaded: boolean;
  recordingsByAuthorId: ReadonlyMap<string, RecordingsByLineId>;
} {
  const { userId, store } = useSession();
  const { isLoaded, authorIds } = useSharingAuthors(script);
  const states = useCollectionStates(
    useMemo(
      () =>
        authorIds
          .filter(authorId => authorId !== userId)
          .map(authorId =>
            store.getCollection(defineRecordings(script.id, authorId)),
          ),
      [authorIds, userId, store, script.id],
    ),
  );
  return useMemo(() => {
    const recordingsByAuthorId = new Map<string, RecordingsByLineId>();
    for (const { records } of states) {
      const uploaded = records.filter(isRecordingUploaded);
      if (uploaded[0]) {
        recordingsByAuthorId.set(uploaded[0].authorId, indexByLineId(uploaded));
      }
    }
    return {
      isLoaded: isLoaded && states.every(state => state.isLoaded),
      recordingsByAuthorId,
    };
  }, [isLoaded, states]);
}
