import { AppError } from '../../types/errors';
import type { Recording } from '../../types/recording';
import type { Session } from '../session/Session';
import { resolveRecordingClip } from './recordings';

/** Resolves when the recording has finished, or `signal` has stopped it. */
export async function playRecording(
  session: Session,
  recording: Recording,
  signal: AbortSignal,
): Promise<void> {
  const clip = await session.devices.clipPlayer.load(
    await resolveRecordingClip(session, recording),
  );
  try {
    if (signal.aborted) {
      return;
    }
    const playback = clip.play({ rate: 1, volume: 1 });
    signal.addEventListener('abort', () => playback.stop());
    if ((await playback.result) === 'failed') {
      throw new AppError(
        'playback-failed',
        `Playback of mediaKey ${recording.mediaKey} failed`,
        "This recording won't play. Record the line again.",
      );
    }
  } finally {
    clip.release();
  }
}
