import { getRetryDelayMs } from '../sync/retryDelay';

const MAX_CALL_RETRY_DELAY_MS = 4000;

/** Capped lower than sync's backoff, because people are waiting on the call. */
export function getCallRetryDelayMs(failureCount: number): number {
  return Math.min(getRetryDelayMs(failureCount), MAX_CALL_RETRY_DELAY_MS);
}
