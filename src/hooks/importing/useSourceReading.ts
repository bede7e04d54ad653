import { useEffect, useState } from 'react';
import type { ImportProgress } from '../../importing/importOptions';
import {
  readSource,
  type ImportSource,
  type ReadResult,
} from '../../services/importing/readSource';
import { useDevices } from '../useServices';

type ReadingState =
  | { status: 'reading'; progress: ImportProgress | null }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; result: ReadResult };

/** Reads `source` with the screen kept awake. Unmounting cancels it. */
export function useSourceReading(source: ImportSource): ReadingState {
  const devices = useDevices();
  const [state, setState] = useState<ReadingState>({
    status: 'reading',
    progress: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportState = (nextState: ReadingState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    const releaseWakeLock = devices.wakeLock.acquire();
    readSource(devices, source, {
      signal,
      onProgress: progress => reportState({ status: 'reading', progress }),
    })
      .then(result => reportState({ status: 'done', result }))
      .catch(error => reportState({ status: 'failed', error }))
      .finally(releaseWakeLock);
    return () => controller.abort();
  }, [devices, source]);

  return state;
}
