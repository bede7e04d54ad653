import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../types/clock';
import type { Playback } from '../../types/speech';
import { watchPlayback } from '../createPlayback';
import type { PartnerVoice } from '../PartnerVoice';
import { findStepIndex, remapStepIndex, type Step } from '../runningOrder';
import {
  isSpokenStep,
  listSegments,
  type Playlist,
  type Segment,
} from './segments';

const PRELOADED_STEP_COUNT = 3;

export interface ListenConfig extends Playlist {
  voice: PartnerVoice;
  playSilence(durationMs: number): Playback;
}

export interface ListenState {
  phase: 'ready' | 'playing' | 'paused' | 'finished';
  steps: readonly Step[];
  /** Returns to 0 once finished. */
  stepIndex: number;
  /** Null unless playing. */
  segment: Segment | null;
  /** Why playback paused by itself. */
  error: 'interrupted' | 'failed' | null;
}

function createReadyState(
  steps: readonly Step[],
  lineId: string | undefined,
): ListenState {
  const stepIndex = Math.max(0, findStepIndex(steps, lineId));
  return { phase: 'ready', steps, stepIndex, segment: null, error: null };
}

/**
 * Plays a running order from end to end. It has no clock: a locked phone stops
 * timers, so every silence is audio, and only the end of a sound advances it.
 */
export class ListenPlayer {
  readonly state: StoreApi<ListenState>;
  private stopSound: Unsubscribe | undefined;

  constructor(
    private config: ListenConfig,
    startLineId?: string,
  ) {
    this.state = createStore(() => createReadyState(config.steps, startLineId));
  }

  /** Stops, and replaces the running order. */
  load(steps: readonly Step[], startLineId?: string): void {
    this.releaseAudio();
    this.config = { ...this.config, steps };
    this.state.setState(createReadyState(steps, startLineId));
  }

  /** Applies new settings, voices or script edits, and keeps the position. */
  configure(config: ListenConfig): void {
    const { steps, stepIndex } = this.state.getState();
    const previousMode = this.config.settings.myLinesMode;
    this.config = config;
    let index = stepIndex;
    if (config.steps !== steps) {
      index = remapStepIndex(steps, stepIndex, config.steps);
      index = index < config.steps.length ? index : 0;
      this.state.setState({ steps: config.steps, stepIndex: index });
    }
    const step = config.steps[index];
    if (
      step?.line.id !== steps[stepIndex]?.line.id ||
      (step?.isMine && config.settings.myLinesMode !== previousMode)
    ) {
      this.seekTo(index);
    }
  }

  /** Plays the current line from its start. */
  play(): void {
    if (!this.isPlaying()) {
      this.state.setState({ phase: 'playing', error: null });
      this.seekTo(this.state.getState().stepIndex);
    }
  }

  pause(error: ListenState['error'] = null): void {
    if (this.isPlaying()) {
      this.releaseAudio();
      this.state.setState({ phase: 'paused', segment: null, error });
    }
  }

  skipForward(): void {
    this.seekTo(this.state.getState().stepIndex + 1);
  }

  skipBack(): void {
    this.seekTo(Math.max(0, this.state.getState().stepIndex - 1));
  }

  seekTo(stepIndex: number): void {
    const { steps, settings } = this.config;
    if (stepIndex < steps.length) {
      this.state.setState(({ phase }) => ({
        stepIndex,
        segment: null,
        phase: phase === 'finished' ? 'ready' : phase,
      }));
      if (this.isPlaying()) {
        this.playSegment(0);
      }
    } else if (settings.isLooping && steps.length > 0) {
      this.seekTo(0);
    } else {
      this.releaseAudio();
      this.state.setState({ phase: 'finished', stepIndex: 0, segment: null });
    }
  }

  private isPlaying(): boolean {
    return this.state.getState().phase === 'playing';
  }

  private playSegment(segmentIndex: number): void {
    const { steps, voice, settings, playSilence } = this.config;
    const { stepIndex } = this.state.getState();
    const step = steps[stepIndex];
    const segment = listSegments(this.config, stepIndex)[segmentIndex];
    if (!step || !segment) {
      this.skipForward();
      return;
    }
    this.stopSound?.();
    const playback =
      segment.kind === 'speech'
        ? voice.play(step, { rate: settings.rate, volume: 1 })
        : playSilence(segment.durationMs);
    this.stopSound = watchPlayback(playback, result => {
      if (result === 'finished') {
        this.playSegment(segmentIndex + 1);
      } else {
        this.pause(result === 'failed' ? 'failed' : 'interrupted');
      }
    });
    voice.prepare(
      steps
        .slice(stepIndex, stepIndex + PRELOADED_STEP_COUNT)
        .filter(upcomingStep => isSpokenStep(this.config, upcomingStep)),
    );
    this.state.setState({ segment });
  }

  private releaseAudio(): void {
    this.stopSound?.();
    this.config.voice.prepare([]);
  }
}
