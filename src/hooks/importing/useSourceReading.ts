import { useEffect, useState } from 'react';
import type { ImportProgress } from '../../importing/importOptions';
import { createPreview } from '../../importing/preview/importPreview';
import {
  readSource,
  type ImportSource,
  type ReadOptions,
} from '../../services/importing/readSource';
import {
  loadUnfinishedImport,
  type ImportSnapshot,
} from '../../services/importing/unfinishedImports';
import type { Session } from '../../services/session/Session';
import { useSession } from '../useServices';

export type PreviewSource =
  ImportSource | { kind: 'unfinished'; importId: string };

export type ReadingState =
  | { status: 'reading'; progress: ImportProgress | null }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; snapshot: ImportSnapshot };

async function loadSnapshot(
  session: Session,
  source: PreviewSource,
  options: ReadOptions,
): Promise<ImportSnapshot> {
  if (source.kind === 'unfinished') {
    return loadUnfinishedImport(session, source.importId);
  }
  const { script, originalUris } = await readSource(
    session.devices,
    source,
    options,
  );
  const isViewable = ['pdf', 'photo'].includes(script.sourceType);
  return {
    preview: createPreview(script),
    originalUris: isViewable ? originalUris : [],
    sourceText: source.kind === 'text' ? source.text : undefined,
  };
}

/** Reads `source` with the screen kept awake. Unmounting cancels it. */
export function useSourceReading(source: PreviewSource): ReadingState {
  const session = useSession();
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
    const releaseWakeLock = session.devices.wakeLock.acquire();
    loadSnapshot(session, source, {
      signal,
      onProgress: progress => reportState({ status: 'reading', progress }),
    })
      .then(snapshot => reportState({ status: 'done', snapshot }))
      .catch(error => reportState({ status: 'failed', error }))
      .finally(releaseWakeLock);
    return () => controller.abort();
  }, [session, source]);

  return state;
}
