import { useMemo } from 'react';
import { defineRoles } from '../../services/scripts/scriptCollections';
import { toSearchText } from '../../types/account';
import type { Role, Script } from '../../types/script';
import { useScripts } from '../scripts/useScripts';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

export interface LibraryEntry {
  script: Script;
  role: Role | undefined;
}

function getLastUsedAt({ script, role }: LibraryEntry): number {
  return role?.lastOpenedAt || script.createdAt;
}

/** Every script with the user's role in it, most recently opened first. */
export function useLibrary(): { isLoaded: boolean; entries: LibraryEntry[] } {
  const { isLoaded, scripts } = useScripts();
  const roles = useCollection(defineRoles(useSession().userId));
  const entries = useMemo(
    () =>
      scripts
        .map(script => ({ script, role: roles.recordsById.get(script.id) }))
        .sort((a, b) => getLastUsedAt(b) - getLastUsedAt(a)),
    [scripts, roles],
  );
  return { isLoaded: isLoaded && roles.isLoaded, entries };
}

export function filterLibrary(
  entries: readonly LibraryEntry[],
  query: string,
): LibraryEntry[] {
  const searchText = toSearchText(query);
  return entries.filter(({ script, role }) =>
    toSearchText(`${script.title} ${role?.label ?? ''}`).includes(searchText),
  );
}
