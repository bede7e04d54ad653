import { useMemo } from 'react';
import { defineTroupes } from '../../services/troupes/troupeCollections';
import type { Troupe } from '../../types/troupe';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

interface TroupeList {
  isLoaded: boolean;
  hasSynced: boolean;
  /** Sorted by name. */
  troupes: readonly Troupe[];
  troupesById: ReadonlyMap<string, Troupe>;
}

/** The troupes that the user is in. */
export function useTroupes(): TroupeList {
  const { isLoaded, hasSynced, records, recordsById } = useCollection(
    defineTroupes(useSession().userId),
  );
  const troupes = useMemo(
    () => [...records].sort((a, b) => a.name.localeCompare(b.name)),
    [records],
  );
  return { isLoaded, hasSynced, troupes, troupesById: recordsById };
}

/** Undefined if `troupeId` is null or the user is not a member. */
export function useTroupe(troupeId: string | null): Troupe | undefined {
  const { troupesById } = useTroupes();
  return troupeId === null ? undefined : troupesById.get(troupeId);
}
