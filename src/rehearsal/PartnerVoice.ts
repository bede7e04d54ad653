import type { Playback, PlaybackOptions } from '../types/speech';
import type { Step } from './runningOrder';

/** The source of sound for the lines that are not the actor's. */
export interface PartnerVoice {
  /** A friend reads this step aloud, so the app stays quiet. */
  isLive(step: Step): boolean;
  /** Loads the cues that play next, the current one included. Any other may be released. */
  prepare(steps: readonly Step[]): void;
  play(step: Step, options: PlaybackOptions): Playback;
}
