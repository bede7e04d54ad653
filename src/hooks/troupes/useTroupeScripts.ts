import type { Script } from '../../types/script';
import { useScripts } from '../scripts/useScripts';

/** Sorted by title. A `troupeId` of null gives the user's private scripts. */
export function useTroupeScripts(troupeId: string | null): Script[] {
  return useScripts()
    .scripts.filter(script => script.troupeId === troupeId)
    .sort((a, b) => a.title.localeCompare(b.title));
}
