import { deferPlayback } from '../../rehearsal/createPlayback';
import type { PartnerVoice } from '../../rehearsal/PartnerVoice';
import type { Step } from '../../rehearsal/runningOrder';
import type { Casting, VoiceSource } from '../../rehearsal/voices/Casting';
import type { Clock } from '../../types/clock';
import type { Playback, PlaybackOptions } from '../../types/speech';
import type { ClipCache } from './ClipCache';

/** How long a cue waits for its clip before the neutral voice speaks it. */
export const CLIP_TIMEOUT_MS = 4000;

interface CastVoiceOptions {
  casting: Casting;
  clipCache: ClipCache;
  neutralVoice: PartnerVoice;
  clock: Clock;
}

/** Plays `fallback` instead if `playback` is undefined or fails. */
function addFallback(
  playback: Playback | undefined,
  playFallback: () => Playback,
): Playback {
  let current = playback ?? playFallback();
  let isStopped = false;
  return {
    result: current.result.then(result => {
      if (playback && result === 'failed' && !isStopped) {
        current = playFallback();
      }
      return current.result;
    }),
    stop() {
      isStopped = true;
      current.stop();
    },
  };
}

/** Speaks each step in its character's voice, or in the neutral voice when that is unavailable. */
export function createCastVoice({
  casting,
  clipCache,
  neutralVoice,
  clock,
}: CastVoiceOptions): PartnerVoice {
  const playSource = (
    source: VoiceSource,
    step: Step,
    options: PlaybackOptions,
  ): Playback => {
    const { clip, release } = clipCache.retain(source);
    const clipOrTimeout = new Promise<Awaited<typeof clip>>(resolve => {
      const cancelTimeout = clock.schedule(
        () => resolve(null),
        CLIP_TIMEOUT_MS,
      );
      void clip.then(resolve).then(cancelTimeout);
    });
    const playback = deferPlayback(clipOrTimeout, loadedClip =>
      addFallback(loadedClip?.play(options), () =>
        neutralVoice.play(step, options),
      ),
    );
    void playback.result.then(release);
    return playback;
  };

  return {
    isLive: step => casting.getStepChoice(step).voiceType === 'live',
    prepare(steps) {
      const sources = steps.map(step => casting.selectSource(step));
      clipCache.preload(sources.filter(source => source !== null));
      neutralVoice.prepare(steps.filter((_, index) => !sources[index]));
    },
    play(step, options) {
      const source = casting.selectSource(step);
      return source
        ? playSource(source, step, options)
        : neutralVoice.play(step, options);
    },
  };
}
