import { formatTakeName, updateTake } from '../../services/tape/takes';
import type { Take } from '../../types/take';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

interface TakeEditor {
  /** Shows a toast if the change cannot be stored. */
  update(take: Take, fields: Partial<Take>): void;
  /** Offers to undo. */
  discard(take: Take): void;
}

export function useTakeEditor(): TakeEditor {
  const session = useSession();
  const { showToast, showError } = useToast();
  const update: TakeEditor['update'] = (take, fields) =>
    void updateTake(session, take, fields).catch(showError);
  return {
    update,
    discard(take) {
      const discardedAt = Math.round(session.devices.clock.now());
      updateTake(session, take, { discardedAt }).then(
        () =>
          showToast(`${formatTakeName(take)} discarded`, {
            label: 'Undo',
            onPress: () => update(take, { discardedAt: null }),
          }),
        showError,
      );
    },
  };
}
