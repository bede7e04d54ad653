import type { Clock, Unsubscribe } from '../../src/types/clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to, and runs its timers in order. */
export class SimulatedClock implements Clock {
  private timeMs = 0;
  private timers: Timer[] = [];

  now(): number {
    return this.timeMs;
  }

  schedule(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueMs: this.timeMs + Math.max(0, delayMs), callback };
    this.timers = [...this.timers, timer].sort((a, b) => a.dueMs - b.dueMs);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  advanceTo(timeMs: number): void {
    while (this.timers[0] && this.timers[0].dueMs <= timeMs) {
      const timer = this.timers.shift()!;
      this.timeMs = timer.dueMs;
      timer.callback();
    }
    this.timeMs = timeMs;
  }

  advanceBy(durationMs: number): void {
    this.advanceTo(this.timeMs + durationMs);
  }
}
