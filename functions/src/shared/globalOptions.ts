import { setGlobalOptions } from 'firebase-functions/v2/options';

/** For work that grows with a script, a troupe or an audience. 540 s is the most that a trigger allows. */
export const BULK_OPTIONS = {
  memory: '512MiB',
  timeoutSeconds: 540,
  concurrency: 20,
} as const;

/** Must run before any function is defined. `maxInstances` caps the bill. */
export function applyGlobalOptions(): void {
  setGlobalOptions({ memory: '256MiB', timeoutSeconds: 60, maxInstances: 20 });
}
