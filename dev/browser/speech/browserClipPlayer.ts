import type { ClipPlayer } from '../../../src/device/speechDevices';
import { createPlayback } from '../../../src/rehearsal/createPlayback';
import type { Playback } from '../../../src/types/speech';

function loadAudio(uri: string): Promise<HTMLAudioElement> {
  return new Promise((resolve, reject) => {
    const audio = new Audio(uri);
    audio.oncanplaythrough = () => resolve(audio);
    audio.onerror = () =>
      reject(new Error(`Audio clip failed to load: ${audio.error?.message}`));
  });
}

/** A text cue marks the end offset without a timer, and more exactly than `timeupdate`. */
function addEndMarker(audio: HTMLAudioElement, endMs: number): VTTCue {
  const marker = new VTTCue(endMs / 1000, Number.MAX_SAFE_INTEGER, '');
  audio.addTextTrack('metadata').addCue(marker);
  return marker;
}

export const browserClipPlayer: ClipPlayer = {
  async load({ uri, startMs = 0, endMs }) {
    const audio = await loadAudio(uri);
    const endMarker = endMs === undefined ? null : addEndMarker(audio, endMs);
    let playback: Playback | undefined;
    audio.currentTime = startMs / 1000;
    return {
      durationMs: Math.min(endMs ?? Infinity, 1000 * audio.duration) - startMs,
      play({ rate, volume }) {
        playback?.stop();
        playback = createPlayback(Promise.resolve(), (_, settle) => {
          const controller = new AbortController();
          const finishPlayback = (): void => settle('finished');
          audio.addEventListener('ended', finishPlayback, controller);
          endMarker?.addEventListener('enter', finishPlayback, controller);
          audio.addEventListener('error', () => settle('failed'), controller);
          audio.playbackRate = rate;
          audio.volume = volume;
          audio.play().catch(() => settle('failed'));
          return () => {
            controller.abort();
            audio.pause();
            audio.currentTime = startMs / 1000;
          };
        });
        return playback;
      },
      release() {
        playback?.stop();
        audio.removeAttribute('src');
        audio.load();
      },
    };
  },
};
