import { useMemo } from 'react';
import {
  defineRecordings,
  defineRecordingShares,
  listSharingAuthorIds,
} from '../../services/recording/recordingCollections';
import { isRecordingUploaded } from '../../services/recording/recordings';
import type { Recording } from '../../types/recording';
import type { Script } from '../../types/script';
import { useCollection } from '../useCollection';
import { useCollections } from '../useCollections';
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

/** The uploaded recordings that other members share. An author with none is left out. */
export function useSharedRecordings(script: Script): {
  isLoaded: boolean;
  recordingsByAuthorId: ReadonlyMap<string, RecordingsByLineId>;
} {
  const { userId } = useSession();
  const { isLoaded, authorIds } = useSharingAuthors(script);
  const states = useCollections(
    authorIds
      .filter(authorId => authorId !== userId)
      .map(authorId => defineRecordings(script.id, authorId)),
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
