import { defineOwnedScripts } from '../../services/scripts/scriptCollections';
import { shareScript } from '../../services/troupes/troupes';
import type { Script } from '../../types/script';
import type { Troupe } from '../../types/troupe';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { useTroupe } from './useTroupes';

/** Returns `shareScript` with a toast that says when the change takes effect. */
export function useShareScript(): (
  script: Script,
  troupe: Pick<Troupe, 'id' | 'name'> | null,
) => Promise<void> {
  const session = useSession();
  const { showToast } = useToast();
  return async (script, troupe) => {
    await shareScript(session, script, troupe);
    if (session.devices.connectivity.isOnline()) {
      showToast(troupe ? `Shared with ${troupe.name}` : 'No longer shared');
    } else {
      showToast(
        `Sharing ${troupe ? 'starts' : 'stops'} when you're back online`,
      );
    }
  };
}

/** Returns a function that shares a just-imported script with the troupe `troupeId`, unless that is null. */
export function useShareImportedScript(
  troupeId: string | null,
): (scriptId: string) => void {
  const { userId, store } = useSession();
  const { showError } = useToast();
  const troupe = useTroupe(troupeId);
  const shareWithToast = useShareScript();
  const shareById = async (scriptId: string): Promise<void> => {
    const { recordsById } = await store.loadCollection(
      defineOwnedScripts(userId),
    );
    const script = recordsById.get(scriptId);
    if (script && troupe) {
      await shareWithToast(script, troupe);
    }
  };
  return scriptId => void shareById(scriptId).catch(showError);
}
