import type { Clip } from '../../device/speechDevices';
import { deferPlayback } from '../../rehearsal/createPlayback';
import type { Playback } from '../../types/speech';

/** Loads a clip, plays it and releases it. `signal` aborts when the playback settles. */
export function playClipOnce(
  loadClip: (signal: AbortSignal) => Promise<Clip>,
): Playback {
  const controller = new AbortController();
  const loading = loadClip(controller.signal);
  const playback = deferPlayback(loading, clip =>
    clip.play({ rate: 1, volume: 1 }),
  );
  playback.result
    .then(async () => {
      controller.abort();
      (await loading).release();
    })
    // A failed load has already settled `playback` as failed.
    .catch(() => undefined);
  return playback;
}
