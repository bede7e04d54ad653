import type { Holds, LineTimings } from '../types/rehearsal';
import type { MicrophoneError, PlaybackOptions } from '../types/speech';
import type { PartnerVoice } from './PartnerVoice';
import type { Step } from './runningOrder';

/** What ends a line that a person speaks. `timed` waits as long as the last rehearsal took. */
export type AdvanceMode = 'speech' | 'tap' | 'pause' | 'timed';

export interface RunnerSettings extends PlaybackOptions {
  advanceMode: AdvanceMode;
  /** For the `pause` mode. */
  pauseSeconds: number;
  /** For the `timed` mode. */
  lineTimings: LineTimings;
  /** For the `speech` mode. */
  holds: Holds;
  /** How long the partner waits before answering. */
  pickupDelayMs: number;
  isLooping: boolean;
}

export const DEFAULT_RUNNER_SETTINGS: RunnerSettings = {
  advanceMode: 'speech',
  pauseSeconds: 4,
  lineTimings: {},
  holds: { sceneIds: [], lineIds: [] },
  pickupDelayMs: 0,
  isLooping: false,
  rate: 1,
  volume: 1,
};

export interface RunnerConfig {
  steps: readonly Step[];
  language: string;
  voice: PartnerVoice;
  /** Speaks the words that the actor asks for. */
  promptVoice: Pick<PartnerVoice, 'play'>;
  settings: RunnerSettings;
  /** Reports each of the actor's lines that was said without a pause or prompt. */
  onLineTimed?(step: Step, durationMs: number): void;
  onFinish?(): void;
}

export type RunnerError = MicrophoneError | 'playbackFailed';

export interface RunnerState {
  phase: 'ready' | 'running' | 'paused' | 'finished';
  steps: readonly Step[];
  /** Equals `steps.length` once finished. */
  stepIndex: number;
  /** Changes whenever a line starts afresh, even the same line. */
  turnId: number;
  spokenWordCount: number;
  /** The words before this index have been said or prompted. */
  promptedWordCount: number;
  /** The actor's latest line that ended on silence, not on its last words. */
  cutOffLineId: string | null;
  /** The actor has just gone back to that line. */
  isHoldSuggested: boolean;
  /** Why the run paused by itself. */
  error: RunnerError | null;
  promptedLineIds: readonly string[];
  /** Running time up to the latest pause or the finish. */
  elapsedMs: number;
}
