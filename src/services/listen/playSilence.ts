import type { Devices } from '../../device/Devices';
import { SILENCE_DURATION_MS } from '../../device/listen/silentWav';
import { createPlayback, watchPlayback } from '../../rehearsal/createPlayback';
import type { Playback } from '../../types/speech';
import { playClipOnce } from '../media/playClipOnce';

type SilenceDevices = Pick<Devices, 'clipPlayer' | 'getSilenceUri'>;

/** Plays the end of the silent file, because a player reports that end exactly. */
function playSilentClip(devices: SilenceDevices, durationMs: number): Playback {
  return playClipOnce(async () =>
    devices.clipPlayer.load({
      uri: devices.getSilenceUri(),
      startMs: SILENCE_DURATION_MS - durationMs,
    }),
  );
}

/** Waits by playing silent audio, in equal parts if it is longer than the silent file. */
export function playSilence(
  devices: SilenceDevices,
  durationMs: number,
): Playback {
  const partCount = Math.ceil(durationMs / SILENCE_DURATION_MS);
  return createPlayback(Promise.resolve(), (_, settle) => {
    let stopPart: (() => void) | undefined;
    const playParts = (remainingCount: number): void => {
      if (remainingCount === 0) {
        settle('finished');
        return;
      }
      stopPart = watchPlayback(
        playSilentClip(devices, durationMs / partCount),
        result =>
          result === 'finished'
            ? playParts(remainingCount - 1)
            : settle(result),
      );
    };
    playParts(partCount);
    return () => stopPart?.();
  });
}
