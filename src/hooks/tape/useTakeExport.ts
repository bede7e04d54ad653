import xor from 'lodash/xor';
import { useEffect, useRef, useState } from 'react';
import { MEGABYTE } from '../../constants/format';
import { planExport, type ExportFile } from '../../services/tape/exportPlan';
import { exportTakes } from '../../services/tape/exportTakes';
import { getUserMessage } from '../../types/errors';
import {
  exportPreferencesSchema,
  type ExportPreferences,
  type Take,
} from '../../types/take';
import { useProfile } from '../useAccount';
import { useLocalValue, type StoredValueBinding } from '../useLocalValue';
import { useSession } from '../useServices';
import { useWakeLock } from '../useWakeLock';

const preferencesDefinition = {
  key: 'tape/exportPreferences',
  schema: exportPreferencesSchema,
};

export interface TakeExport {
  keptTakes: readonly Take[];
  includedTakes: readonly Take[];
  preferences: StoredValueBinding<ExportPreferences>;
  files: readonly ExportFile[];
  maxSizeBytes: number;
  /** Null unless an export is running. */
  percent: number | null;
  errorMessage: string | null;
  toggleTake(takeId: string): void;
  renameFile(fileId: string, name: string): void;
  start(): void;
  cancel(): void;
}

export function useTakeExport(
  keptTakes: readonly Take[],
  onShared: () => void,
): TakeExport {
  const session = useSession();
  const actorName = useProfile(session.userId)?.displayName ?? '';
  const preferences = useLocalValue(preferencesDefinition);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [namesByFileId, setNamesByFileId] = useState<Record<string, string>>(
    {},
  );
  const [percent, setPercent] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useWakeLock(percent !== null);

  const maxSizeBytes = preferences.value.maxMegabytes * MEGABYTE || Infinity;
  const includedTakes = keptTakes.filter(({ id }) => !excludedIds.includes(id));
  const files = planExport(includedTakes, actorName, preferences.value).map(
    file => ({ ...file, name: namesByFileId[file.id] ?? file.name }),
  );

  const cancel = (): void => {
    controllerRef.current?.abort();
    setPercent(null);
  };

  const runExport = async (signal: AbortSignal): Promise<void> => {
    try {
      const result = await exportTakes(session, files, {
        maxSizeBytes,
        signal,
        onProgress: fraction =>
          signal.aborted || setPercent(Math.floor(100 * fraction)),
      });
      if (result === 'shared') {
        onShared();
      }
    } catch (error) {
      setErrorMessage(signal.aborted ? null : getUserMessage(error));
    }
    if (!signal.aborted) {
      cancel();
    }
  };

  return {
    keptTakes,
    includedTakes,
    preferences,
    files,
    maxSizeBytes,
    percent,
    errorMessage,
    cancel,
    toggleTake: takeId => setExcludedIds(ids => xor(ids, [takeId])),
    renameFile: (fileId, name) =>
      setNamesByFileId(names => ({ ...names, [fileId]: name })),
    start() {
      cancel();
      controllerRef.current = new AbortController();
      setErrorMessage(null);
      setPercent(0);
      void runExport(controllerRef.current.signal);
    },
  };
}
