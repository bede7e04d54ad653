import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import {
  defineOwnedScripts,
  defineSharedScripts,
} from '../../services/scripts/scriptCollections';
import type { Script } from '../../types/script';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

/** The user's own scripts and those shared with them. */
export function useScripts(): {
  isLoaded: boolean;
  hasSynced: boolean;
  scripts: readonly Script[];
} {
  const { userId } = useSession();
  const owned = useCollection(defineOwnedScripts(userId));
  const shared = useCollection(defineSharedScripts(userId));
  return useMemo(
    () => ({
      isLoaded: owned.isLoaded && shared.isLoaded,
      hasSynced: owned.hasSynced && shared.hasSynced,
      // A script that has just passed to this user is briefly in both lists.
      scripts: unionBy(owned.records, shared.records, script => script.id),
    }),
    [owned, shared],
  );
}
