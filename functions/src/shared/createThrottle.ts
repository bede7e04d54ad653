import { createRateLimitError } from './rateLimit';

export const MAX_CALLS_PER_WINDOW = 600;
export const THROTTLE_WINDOW_MS = 60000;

/** Returns a function that counts a user's call in this instance's memory, which costs no Firestore operation. */
export function createThrottle(callableName: string): (userId: string) => void {
  const callCounts = new Map<string, number>();
  let windowEndsAt = 0;
  return userId => {
    if (Date.now() >= windowEndsAt) {
      callCounts.clear();
      windowEndsAt = Date.now() + THROTTLE_WINDOW_MS;
    }
    const callCount = (callCounts.get(userId) ?? 0) + 1;
    callCounts.set(userId, callCount);
    if (callCount > MAX_CALLS_PER_WINDOW) {
      throw createRateLimitError(
        `${callableName}: more than ${MAX_CALLS_PER_WINDOW} calls in ${THROTTLE_WINDOW_MS} ms`,
      );
    }
  };
}
