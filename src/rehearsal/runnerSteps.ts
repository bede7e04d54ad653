import type { RunnerConfig, RunnerState } from './runnerTypes';
import type { Step } from './runningOrder';

const LOOKAHEAD_CUE_COUNT = 2;

export function createInitialState(steps: readonly Step[]): RunnerState {
  return {
    phase: 'ready',
    steps,
    stepIndex: 0,
    turnId: 0,
    spokenWordCount: 0,
    promptedWordCount: 0,
    cutOffLineId: null,
    isHoldSuggested: false,
    error: null,
    promptedLineIds: [],
    elapsedMs: 0,
  };
}

/** Whether a person, and not the app, speaks the step at `index`. */
export function isLiveStep(
  { steps, voice }: Pick<RunnerConfig, 'steps' | 'voice'>,
  index: number,
): boolean {
  const step = steps[index];
  return step !== undefined && (step.isMine || voice.isLive(step));
}

/** The step at `stepIndex` if the app speaks it, and the next two that it speaks. */
export function listUpcomingCues(
  config: RunnerConfig,
  stepIndex: number,
): Step[] {
  const { steps, settings } = config;
  const endIndex = settings.isLooping ? stepIndex + steps.length : steps.length;
  const maxCount =
    LOOKAHEAD_CUE_COUNT + (isLiveStep(config, stepIndex) ? 0 : 1);
  const cues: Step[] = [];
  for (
    let index = stepIndex;
    index < endIndex && cues.length < maxCount;
    index++
  ) {
    const step = steps[index % steps.length];
    if (step && !isLiveStep(config, index % steps.length)) {
      cues.push(step);
    }
  }
  return cues;
}

/** A line that ends in a dash is interrupted, so the answer to it never waits. */
export function getPickupDelayMs(
  { settings }: RunnerConfig,
  endedStep: Step,
): number {
  return /[-–—]["'”’»]?$/.test(endedStep.spokenText)
    ? 0
    : settings.pickupDelayMs;
}

/** Whether the current turn can continue under a new configuration. */
export function isTurnUnchanged(
  previousConfig: RunnerConfig,
  previousIndex: number,
  config: RunnerConfig,
  index: number,
): boolean {
  const previousLine = previousConfig.steps[previousIndex]?.line;
  const line = config.steps[index]?.line;
  const isLive = isLiveStep(config, index);
  if (
    line?.id !== previousLine?.id ||
    isLive !== isLiveStep(previousConfig, previousIndex)
  ) {
    return false;
  }
  // The partner finishes a line that is edited while it plays.
  return (
    !isLive ||
    (line?.text === previousLine?.text &&
      config.settings.advanceMode === previousConfig.settings.advanceMode)
  );
}
