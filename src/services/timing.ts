import type { Clock } from '../types/clock';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.schedule(resolve, delayMs));
}

/** Returns a function that yields to the event loop if `sliceMs` has elapsed since it last did. */
export function createTimeSlicer(
  clock: Clock,
  sliceMs: number,
): () => Promise<void> {
  let sliceStartedAt = clock.now();
  return async () => {
    if (clock.now() - sliceStartedAt >= sliceMs) {
      await waitForDelay(clock, 0);
      sliceStartedAt = clock.now();
    }
  };
}
