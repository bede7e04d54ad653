import { onLog } from 'firebase/app';
import type { Backend } from '../../src/services/backend/Backend';
import type { Unsubscribe } from '../../src/types/clock';

const backends = new Set<Backend>();

/**
 * The emulator can interleave two gRPC messages when a listener starts during a
 * commit. The SDK reads that as RESOURCE_EXHAUSTED and would wait a minute to retry.
 */
export function recoverFromCorruptStreams(backend: Backend): Unsubscribe {
  backends.add(backend);
  onLog(({ message }) => {
    if (message.includes('maximum backoff delay')) {
      backends.forEach(other => void other.reconnect().catch(() => undefined));
    }
  });
  return () => void backends.delete(backend);
}
