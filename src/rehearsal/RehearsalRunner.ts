import union from 'lodash/union';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../types/clock';
import type { CueReason } from './cue/CueEngine';
import type { LineListener } from './LineListener';
import { LiveTurn } from './LiveTurn';
import { PartnerTurn } from './PartnerTurn';
import {
  createInitialState,
  getPickupDelayMs,
  isLiveStep,
  isTurnUnchanged,
  listUpcomingCues,
} from './runnerSteps';
import type { RunnerConfig, RunnerError, RunnerState } from './runnerTypes';
import { findStepIndex, remapStepIndex, type Step } from './runningOrder';

const LOOP_DELAY_MS = 1000;

/** Goes through a running order: plays the partner's lines and waits for the actor's. */
export class RehearsalRunner {
  readonly state: StoreApi<RunnerState>;
  private turn: LiveTurn | PartnerTurn | undefined;
  private resumeTime = 0;

  constructor(
    private readonly clock: Clock,
    private readonly listener: LineListener,
    private config: RunnerConfig,
    startLineId?: string,
  ) {
    this.state = createStore(() => ({
      ...createInitialState(config.steps),
      stepIndex: Math.max(0, findStepIndex(config.steps, startLineId)),
    }));
  }

  /** Applies new settings, voices or script edits, and keeps the position. */
  configure(config: RunnerConfig): void {
    const previousConfig = this.config;
    const { phase, steps, stepIndex } = this.state.getState();
    this.config = config;
    let index = stepIndex;
    if (config.steps !== steps) {
      const isAtStart = phase === 'ready' && stepIndex === 0;
      index = isAtStart ? 0 : remapStepIndex(steps, stepIndex, config.steps);
      this.state.setState({ steps: config.steps, stepIndex: index });
    }
    if (!isTurnUnchanged(previousConfig, stepIndex, config, index)) {
      this.jumpTo(index);
      return;
    }
    if (this.turn instanceof LiveTurn) {
      this.listener.setHoldsForPauses(this.turn.isHeld());
    }
    if (config.steps !== steps || config.voice !== previousConfig.voice) {
      this.prepareCues();
    }
  }

  /** Starts or resumes the run; after the finish, starts it again. */
  play(): void {
    if (this.state.getState().phase === 'finished') {
      this.reset();
    }
    const { phase, stepIndex } = this.state.getState();
    if (phase === 'running') {
      return;
    }
    this.resumeTime = this.clock.now();
    this.state.setState({ phase: 'running', error: null });
    if (this.turn) {
      this.turn.run();
    } else {
      this.moveTo(stepIndex);
    }
  }

  /** A person's line resumes where it stopped; the partner's starts again. */
  pause(error: RunnerError | null = null): void {
    if (this.state.getState().phase !== 'running') {
      return;
    }
    if (this.turn instanceof LiveTurn) {
      this.turn.suspend();
    } else {
      this.stopTurn();
    }
    const elapsedMs = this.getElapsedMs();
    this.state.setState({ phase: 'paused', error, elapsedMs });
  }

  /** Stops, releases the loaded cues, and returns to the first line. */
  reset(): void {
    this.stopTurn();
    this.listener.stop();
    this.config.voice.prepare([]);
    this.state.setState(({ turnId }) => ({
      ...createInitialState(this.config.steps),
      turnId: turnId + 1,
    }));
  }

  /** Ends the current line at once, in any advance mode. */
  skipForward(): void {
    if (this.turn instanceof LiveTurn) {
      this.turn.reportTiming();
    }
    this.jumpTo(this.state.getState().stepIndex + 1);
  }

  skipBack(): void {
    const { steps, stepIndex, cutOffLineId } = this.state.getState();
    const index = Math.max(0, stepIndex - 1);
    this.jumpTo(index);
    if (steps[index]?.line.id === cutOffLineId) {
      this.state.setState({ isHoldSuggested: true });
    }
  }

  /** Answers a call for "Line". */
  speakPrompt(): void {
    const { phase, steps, stepIndex, promptedLineIds } = this.state.getState();
    const step = steps[stepIndex];
    if (phase === 'running' && step?.isMine && this.turn instanceof LiveTurn) {
      this.turn.speakPrompt();
      this.state.setState({
        promptedLineIds: union(promptedLineIds, [step.line.id]),
      });
    }
  }

  /** Unlike `moveTo`, discards what the microphone has heard. */
  private jumpTo(index: number): void {
    this.listener.stop();
    this.moveTo(index);
  }

  private moveTo(index: number, delayMs: number = 0): void {
    const { steps, settings } = this.config;
    const { phase, turnId } = this.state.getState();
    const step = steps[index];
    this.stopTurn();
    if (!step) {
      if (settings.isLooping && steps.length > 0) {
        this.moveTo(0, LOOP_DELAY_MS);
      } else {
        this.finish();
      }
      return;
    }
    if (phase === 'running') {
      this.turn = this.createTurn(step, index, delayMs);
      this.turn.run();
    }
    this.state.setState({
      phase: phase === 'finished' ? 'paused' : phase,
      stepIndex: index,
      turnId: turnId + 1,
      spokenWordCount: 0,
      promptedWordCount: 0,
      isHoldSuggested: false,
    });
    this.prepareCues();
  }

  private createTurn(
    step: Step,
    index: number,
    delayMs: number,
  ): LiveTurn | PartnerTurn {
    const options = {
      step,
      clock: this.clock,
      getConfig: () => this.config,
      onEnd: (reason?: CueReason) => this.handleTurnEnd(step, reason),
      onError: (error: RunnerError) => this.pause(error),
    };
    if (!isLiveStep(this.config, index)) {
      // The microphone is closed whenever the app speaks.
      this.listener.stop();
      return new PartnerTurn({ ...options, delayMs });
    }
    return new LiveTurn({
      ...options,
      listener: this.listener,
      previousText: this.config.steps[index - 1]?.spokenText,
      nextSpokenText: isLiveStep(this.config, index + 1)
        ? this.config.steps[index + 1]?.spokenText
        : undefined,
      onProgress: counts => this.state.setState(counts),
      onPromptRequest: () => this.speakPrompt(),
    });
  }

  private handleTurnEnd(step: Step, reason?: CueReason): void {
    if (reason && this.turn instanceof LiveTurn) {
      this.turn.reportTiming(reason);
    }
    if (reason === 'silence' && step.isMine) {
      this.state.setState({ cutOffLineId: step.line.id });
    }
    this.moveTo(
      this.state.getState().stepIndex + 1,
      getPickupDelayMs(this.config, step),
    );
  }

  private finish(): void {
    if (this.state.getState().phase === 'finished') {
      return;
    }
    this.listener.stop();
    this.state.setState({
      phase: 'finished',
      stepIndex: this.config.steps.length,
      elapsedMs: this.getElapsedMs(),
    });
    this.config.onFinish?.();
  }

  /** Only while running, because preparing a synthetic cue spends the user's minutes. */
  private prepareCues(): void {
    const { phase, stepIndex } = this.state.getState();
    if (phase === 'running') {
      this.config.voice.prepare(listUpcomingCues(this.config, stepIndex));
    }
  }

  private stopTurn(): void {
    this.turn?.stop();
    this.turn = undefined;
  }

  private getElapsedMs(): number {
    const { phase, elapsedMs } = this.state.getState();
    return phase === 'running'
      ? elapsedMs + this.clock.now() - this.resumeTime
      : elapsedMs;
  }
}
