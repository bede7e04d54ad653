import { z } from 'zod';
import { useScripts } from '../scripts/useScripts';
import { useAccount } from '../useAccount';
import { useLocalValue } from '../useLocalValue';

const starterOfferDefinition = {
  key: 'starterOffer',
  schema: z.object({ isAnswered: z.boolean().default(false) }),
};

interface StarterOffer {
  /** `unknown` until the server has said whether the account ever had a script. */
  status: 'unknown' | 'open' | 'closed';
  close(): void;
}

export function useStarterOffer(): StarterOffer {
  const account = useAccount();
  const { hasSynced, scripts } = useScripts();
  const { isLoaded, value, update } = useLocalValue(starterOfferDefinition);
  const close = (): void => update({ isAnswered: true });
  if (value.isAnswered || scripts.length > 0 || account?.firstScriptId) {
    return { status: 'closed', close };
  }
  return {
    status: isLoaded && hasSynced && account ? 'open' : 'unknown',
    close,
  };
}
