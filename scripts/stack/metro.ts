import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ports } from '../../dev/ports';
import {
  METRO_URL,
  fetchMetroBundle,
  getOptimizedBundle,
} from '../../dev/server/previewBundle';
import { startService } from './processes';

/** Keeps the Expo CLI from contacting any outside host. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Starts Metro and builds the preview's bundle once, so that the first page load is quick. */
export async function startMetro(
  runDirectory: string,
  isOptimized: boolean,
): Promise<void> {
  await startService({
    command: 'expo',
    args: [
      'start',
      '--localhost',
      `--port=${ports.metro}`,
      // By default Metro uses only one of two cores.
      `--max-workers=${availableParallelism()}`,
    ],
    // Metro binds to "localhost", which must resolve to the address that the proxy uses.
    env: {
      ...EXPO_ENVIRONMENT,
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
    logPath: join(runDirectory, 'metro.log'),
    isReady: () =>
      fetch(`${METRO_URL}/status`).then(
        response => response.ok,
        () => false,
      ),
  });
  await (isOptimized ? getOptimizedBundle() : fetchMetroBundle(true));
}
