import { setGlobalOptions } from 'firebase-functions/v2/options';

/** Must run before any function is defined. `maxInstances` caps the bill. */
export function applyGlobalOptions(): void {
  setGlobalOptions({ memory: '256MiB', timeoutSeconds: 60, maxInstances: 20 });
}
