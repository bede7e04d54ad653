import { useEffect, useState } from 'react';
import { useDevices } from '../useServices';

const UPDATE_INTERVAL_MS = 1000;

/** Rises from 0 to 1 over `durationMs`. Undefined, with no timer, while `durationMs` is. */
export function useElapsedFraction(
  durationMs: number | undefined,
): number | undefined {
  const { clock } = useDevices();
  const [elapsedMs, setElapsedMs] = useState(0);
  const isRunning = durationMs !== undefined && durationMs > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const startedAt = clock.now();
    const timerId = setInterval(
      () => setElapsedMs(clock.now() - startedAt),
      UPDATE_INTERVAL_MS,
    );
    return () => {
      clearInterval(timerId);
      setElapsedMs(0);
    };
  }, [clock, isRunning]);

  return isRunning ? Math.min(1, elapsedMs / durationMs) : undefined;
}
