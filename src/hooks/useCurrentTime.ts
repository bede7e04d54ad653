import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useDevices } from './useServices';

// Timer delays overflow at 2^31 ms, and timers do not follow a changed system clock.
const MAX_TIMER_DELAY_MS = 10 * 60 * 1000;

/**
 * Returns the current time, and renders again at the time that `getDeadline`
 * returns for it, or when the app returns to the foreground.
 */
export function useCurrentTime(
  getDeadline: (now: number) => number | null,
): number {
  const { clock } = useDevices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const now = clock.now();
  const deadline = getDeadline(now);

  useEffect(() => {
    if (deadline === null) {
      return undefined;
    }
    const cancelTimer = clock.schedule(
      countTick,
      Math.min(deadline - clock.now(), MAX_TIMER_DELAY_MS),
    );
    const subscription = AppState.addEventListener('change', countTick);
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [clock, deadline, tickCount]);

  return now;
}
