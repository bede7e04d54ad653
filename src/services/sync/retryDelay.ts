const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
  );
}
