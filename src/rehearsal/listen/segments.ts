import type { ListenSettings } from '../../types/listen';
import type { Step } from '../runningOrder';

const BREATH_MS = 300;
const LOOP_PAUSE_MS = 1500;

/** A `gap` is silence for the actor to speak in; a `pause` only separates lines. */
export type Segment =
  { kind: 'speech' } | { kind: 'gap' | 'pause'; durationMs: number };

export interface Playlist {
  steps: readonly Step[];
  settings: ListenSettings;
  /** How long the actor takes to say a step. */
  getLineDurationMs(step: Step): number;
}

export function isSpokenStep({ settings }: Playlist, step: Step): boolean {
  return !step.isMine || settings.myLinesMode !== 'gap';
}

/** The sounds of the step at `stepIndex`, in order. */
export function listSegments(playlist: Playlist, stepIndex: number): Segment[] {
  const { steps, settings, getLineDurationMs } = playlist;
  const step = steps[stepIndex];
  const nextStep = steps[stepIndex + 1];
  if (!step) {
    return [];
  }
  const segments: Segment[] = [];
  if (isSpokenStep(playlist, step)) {
    segments.push({ kind: 'speech' });
  }
  if (step.isMine && settings.myLinesMode !== 'spoken') {
    const scale = settings.gapScale / settings.rate;
    segments.push({ kind: 'gap', durationMs: scale * getLineDurationMs(step) });
  } else if (nextStep && isSpokenStep(playlist, nextStep)) {
    segments.push({ kind: 'pause', durationMs: BREATH_MS / settings.rate });
  }
  if (!nextStep && settings.isLooping) {
    segments.push({ kind: 'pause', durationMs: LOOP_PAUSE_MS });
  }
  return segments;
}
