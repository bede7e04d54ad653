import { useEffect, useState } from 'react';
import { playRecording } from '../../services/recording/playRecording';
import type { Recording } from '../../types/recording';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

export interface RecordingPlayback {
  isPlaying: boolean;
  play(recording: Recording): void;
  stop(): void;
}

export function useRecordingPlayback(): RecordingPlayback {
  const session = useSession();
  const { showError } = useToast();
  const [recording, setRecording] = useState<Recording | null>(null);

  useEffect(() => {
    if (!recording) {
      return undefined;
    }
    const controller = new AbortController();
    playRecording(session, recording, controller.signal)
      .catch(showError)
      .finally(() => !controller.signal.aborted && setRecording(null));
    return () => controller.abort();
  }, [session, recording, showError]);

  return {
    isPlaying: recording !== null,
    play: setRecording,
    stop: () => setRecording(null),
  };
}
