import { useMemo } from 'react';
import { defineSummaries } from '../../services/learning/progressCollections';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import type { ProgressSummary } from '../../types/progress';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

export function useSummaries(): CollectionState<ProgressSummary> {
  return useCollection(defineSummaries(useSession().userId));
}

/** Memorization from 0 to 100, by script id. Loads no script's lines. */
export function useMemorizedPercents(): ReadonlyMap<string, number> {
  const { records } = useSummaries();
  return useMemo(
    () =>
      new Map(
        records.map(({ id, totals }) => [id, totals?.memorizedPercent ?? 0]),
      ),
    [records],
  );
}
