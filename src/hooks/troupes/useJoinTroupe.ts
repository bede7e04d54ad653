import { joinTroupe } from '../../services/troupes/troupes';
import { AppError } from '../../types/errors';
import { inviteCodeSchema } from '../../types/inviteCode';
import { joinTroupeCallable } from '../../types/troupe';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { useTroupes } from './useTroupes';

/** Joins with a typed code or an invite link, then opens the troupe. */
export function useJoinTroupe(
  onOpenTroupe: (troupeId: string) => void,
): Action<string> {
  const session = useSession();
  const { troupes } = useTroupes();
  const { showToast } = useToast();
  return useAction(async (text: string) => {
    const { data: code, error } = inviteCodeSchema.safeParse(text);
    if (error) {
      throw new AppError(
        'code-malformed',
        error.message,
        error.issues[0]!.message,
      );
    }
    const currentTroupe = troupes.find(({ inviteCode }) => inviteCode === code);
    if (currentTroupe) {
      showToast(joinTroupeCallable.refusals['already-member']);
    }
    onOpenTroupe(currentTroupe?.id ?? (await joinTroupe(session, code)));
  });
}
