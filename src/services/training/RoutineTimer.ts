import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, Unsubscribe } from '../../types/clock';
import type { RoutineStep } from '../../types/training';

const TICK_MS = 1000;

export interface RoutineTimerState {
  phase: 'ready' | 'running' | 'paused' | 'finished';
  stepIndex: number;
  /** Of the current step. */
  remainingMs: number;
}

/** Counts a routine's steps down against a deadline, so late timers do not add up. */
export class RoutineTimer {
  readonly state: StoreApi<RoutineTimerState>;
  private deadline = 0;
  private cancelTick: Unsubscribe | null = null;

  constructor(
    private readonly steps: readonly RoutineStep[],
    private readonly clock: Clock,
  ) {
    this.state = createStore<RoutineTimerState>(() => ({
      phase: 'ready',
      stepIndex: 0,
      remainingMs: this.getStepDurationMs(0),
    }));
  }

  start(): void {
    const { phase, remainingMs } = this.state.getState();
    if (phase === 'ready' || phase === 'paused') {
      this.state.setState({ phase: 'running' });
      this.startCountdown(remainingMs);
    }
  }

  pause(): void {
    if (this.state.getState().phase === 'running') {
      this.cancelTick?.();
      this.state.setState({
        phase: 'paused',
        remainingMs: this.getRemainingMs(),
      });
    }
  }

  /** Restarts the countdown at `stepIndex`. An index past the last step finishes the routine. */
  goToStep(stepIndex: number): void {
    this.cancelTick?.();
    if (stepIndex >= this.steps.length) {
      this.state.setState({ phase: 'finished', remainingMs: 0 });
      return;
    }
    const remainingMs = this.getStepDurationMs(stepIndex);
    this.state.setState({ stepIndex, remainingMs });
    if (this.state.getState().phase === 'running') {
      this.startCountdown(remainingMs);
    }
  }

  private startCountdown(durationMs: number): void {
    this.deadline = this.clock.now() + durationMs;
    this.handleTick();
  }

  private handleTick(): void {
    const remainingMs = this.getRemainingMs();
    if (remainingMs === 0) {
      this.goToStep(this.state.getState().stepIndex + 1);
      return;
    }
    this.state.setState({ remainingMs });
    this.cancelTick = this.clock.schedule(
      () => this.handleTick(),
      remainingMs % TICK_MS || TICK_MS,
    );
  }

  private getRemainingMs(): number {
    return Math.max(0, this.deadline - this.clock.now());
  }

  private getStepDurationMs(stepIndex: number): number {
    return (this.steps[stepIndex]?.seconds ?? 0) * 1000;
  }
}
