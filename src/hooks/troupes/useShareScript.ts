import { shareScript } from '../../services/troupes/troupes';
import type { Script } from '../../types/script';
import type { Troupe } from '../../types/troupe';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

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
