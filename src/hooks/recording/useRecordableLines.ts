import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listUnavailableKeys } from '../../services/recording/recordings';
import {
  listRecordableLines,
  type RecordableLine,
} from '../../services/recording/recordingStatus';
import type { ScriptContent } from '../../types/script';
import { useSession } from '../useServices';
import { useOwnRecordings } from './useRecordings';

/** The script's speeches with their recordings; only those of `characterId` if it is given. */
export function useRecordableLines(
  { script, lines }: ScriptContent,
  characterId?: string,
): { isLoaded: boolean; items: readonly RecordableLine[] } {
  const session = useSession();
  const { isLoaded, hasSynced, recordingsByLineId } = useOwnRecordings(
    script.id,
  );
  const { data: unavailableKeys, isPending } = useQuery({
    queryKey: ['unavailableRecordings', session.userId, script.id, hasSynced],
    queryFn: () => listUnavailableKeys(session, script.id),
    placeholderData: previousKeys => previousKeys,
    networkMode: 'always',
    gcTime: 0,
  });
  const items = useMemo(
    () =>
      listRecordableLines(
        lines,
        recordingsByLineId,
        new Set(unavailableKeys),
        characterId,
      ),
    [lines, recordingsByLineId, unavailableKeys, characterId],
  );
  return { isLoaded: isLoaded && !isPending, items };
}
