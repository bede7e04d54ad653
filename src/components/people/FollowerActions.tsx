import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  acceptFollowerCallable,
  removeFollowerCallable,
} from '../../types/people';
import { Chip, ConfirmSheet, IconButton } from '../ui';

interface FollowerActionsProps {
  followerId: string;
  isRequest: boolean;
}

export function FollowerActions({
  followerId,
  isRequest,
}: FollowerActionsProps): ReactElement {
  const { backend } = useSession();
  const { showToast, showError } = useToast();
  const name = useDisplayName(followerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useAction(() =>
    backend
      .call(acceptFollowerCallable, { followerId })
      .then(() => showToast(`${name} is now a contact.`), showError),
  );
  const removalLabel = isRequest ? 'Decline' : 'Remove';
  return (
    <>
      {isRequest ? (
        <>
          <Chip
            label="Accept"
            accessibilityLabel={`Accept ${name}`}
            isAccented
            isDisabled={acceptance.isPending}
            onPress={acceptance.run}
          />
          <IconButton
            icon={X}
            label={`Decline ${name}`}
            tone="quiet"
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <Chip
          label="Remove"
          accessibilityLabel={`Remove ${name}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`${removalLabel} ${name}?`}
          message="They stop following you, and can't see what you share with contacts. They aren't told, and they can ask again."
          confirmLabel={removalLabel}
          onConfirm={() => backend.call(removeFollowerCallable, { followerId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
