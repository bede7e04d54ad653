import type { Unsubscribe } from '../types/clock';
import type { Playback, PlaybackResult } from '../types/speech';

/**
 * Builds a Playback that settles once. `start` runs when `prerequisite` resolves, unless
 * the playback was stopped first, and returns the cleanup to run when it settles.
 */
export function createPlayback<Value>(
  prerequisite: Promise<Value>,
  start: (
    value: Value,
    settle: (result: PlaybackResult) => void,
  ) => Unsubscribe,
): Playback {
  let isSettled = false;
  let cleanUp: Unsubscribe | undefined;
  let resolveResult: (result: PlaybackResult) => void;
  const result = new Promise<PlaybackResult>(resolve => {
    resolveResult = resolve;
  });
  const settle = (playbackResult: PlaybackResult): void => {
    if (!isSettled) {
      isSettled = true;
      resolveResult(playbackResult);
      cleanUp?.();
    }
  };
  prerequisite
    .then(value => {
      if (isSettled) {
        return;
      }
      cleanUp = start(value, settle);
      if (isSettled) {
        cleanUp();
      }
    })
    .catch(() => settle('failed'));
  return { result, stop: () => settle('stopped') };
}

/** Starts another Playback once `prerequisite` resolves. */
export function deferPlayback<Value>(
  prerequisite: Promise<Value>,
  play: (value: Value) => Playback,
): Playback {
  return createPlayback(prerequisite, (value, settle) => {
    const playback = play(value);
    void playback.result.then(settle);
    return playback.stop;
  });
}

/** Calls `onResult` when `playback` settles. The returned function stops it without that call. */
export function watchPlayback(
  playback: Playback,
  onResult: (result: PlaybackResult) => void,
): Unsubscribe {
  let isCancelled = false;
  void playback.result.then(result => {
    if (!isCancelled) {
      onResult(result);
    }
  });
  return () => {
    isCancelled = true;
    playback.stop();
  };
}
