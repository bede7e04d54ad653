import { useMemo } from 'react';
import { isRecordingOutdated } from '../../services/recording/recordings';
import { listCastParts, type CastPart } from '../../services/troupes/castBoard';
import { defineCastings } from '../../services/troupes/troupeCollections';
import type { Script, ScriptContent } from '../../types/script';
import {
  useOwnRecordings,
  useSharedRecordings,
  type RecordingsByLineId,
} from '../recording/useRecordings';
import { useCollection } from '../useCollection';
import { useTroupeMembers, type TroupeMember } from './useTroupeMembers';

interface CastBoard {
  parts: CastPart[];
  members: TroupeMember[];
  uncastMembers: TroupeMember[];
  /** Lines with a recording of their current words that the user can hear. */
  recordedLineIds: ReadonlySet<string>;
}

/** The user's own recordings and those that members share, one entry a person. */
export function useRecordedVoices(script: Script): RecordingsByLineId[] {
  const { recordingsByLineId } = useOwnRecordings(script.id);
  const { recordingsByAuthorId } = useSharedRecordings(script);
  return useMemo(
    () =>
      [recordingsByLineId, ...recordingsByAuthorId.values()].filter(
        ({ size }) => size > 0,
      ),
    [recordingsByLineId, recordingsByAuthorId],
  );
}

export function useCastBoard(content: ScriptContent): CastBoard {
  const { script, linesById } = content;
  const members = useTroupeMembers(script.troupeId);
  const castings = useCollection(
    defineCastings(script.id),
    script.isUploaded,
  ).records;
  const voices = useRecordedVoices(script);

  const parts = useMemo(
    () =>
      listCastParts(
        content,
        castings,
        members.map(({ userId }) => userId),
      ),
    [content, castings, members],
  );
  const recordedLineIds = useMemo(() => {
    const currentRecordings = voices
      .flatMap(recordings => [...recordings.values()])
      .filter(recording => {
        const line = linesById.get(recording.lineId);
        return line && !isRecordingOutdated(recording, line);
      });
    return new Set(currentRecordings.map(({ lineId }) => lineId));
  }, [voices, linesById]);
  const uncastMembers = members.filter(
    ({ userId }) => !parts.some(({ playerIds }) => playerIds.includes(userId)),
  );
  return { parts, members, uncastMembers, recordedLineIds };
}
