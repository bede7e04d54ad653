import { useEffect, useMemo } from 'react';
import type { Step } from '../../rehearsal/runningOrder';
import type { Casting } from '../../rehearsal/voices/Casting';
import {
  isRecordingOutdated,
  resolveRecordingClip,
} from '../../services/recording/recordings';
import type { Session } from '../../services/session/Session';
import type { Recording } from '../../types/recording';
import type { ScriptContent } from '../../types/script';
import {
  useOwnRecordings,
  useSharedRecordings,
} from '../recording/useRecordings';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useServices';

/** The user's and the troupe's recordings, without those whose line has changed. */
export function usePlayableRecordings({
  script,
  linesById,
}: ScriptContent): readonly Recording[] {
  const { recordingsByLineId } = useOwnRecordings(script.id);
  const { recordingsByAuthorId } = useSharedRecordings(script);
  return useMemo(
    () =>
      [recordingsByLineId, ...recordingsByAuthorId.values()]
        .flatMap(recordings => [...recordings.values()])
        .filter(recording => {
          const line = linesById.get(recording.lineId);
          return line && !isRecordingOutdated(recording, line);
        }),
    [recordingsByLineId, recordingsByAuthorId, linesById],
  );
}

async function downloadRecordings(
  session: Session,
  recordings: readonly Recording[],
  signal: AbortSignal,
): Promise<void> {
  for (const recording of recordings) {
    if (signal.aborted) {
      return;
    }
    // A failed download is tried again when its cue is due.
    await resolveRecordingClip(session, recording).catch(() => undefined);
  }
}

/** Downloads the recordings that `steps` play, so that the scene then works offline. */
export function useRecordingDownloads(
  casting: Casting,
  steps: readonly Step[],
): void {
  const session = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) {
      const recordings = steps.flatMap(
        step => casting.findRecording(step) ?? [],
      );
      void downloadRecordings(session, recordings, controller.signal);
    }
    return () => controller.abort();
  }, [session, casting, steps, isOnline]);
}
