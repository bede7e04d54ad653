import { useState, type ReactElement } from 'react';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { useSession } from '../../hooks/useServices';
import { setBlocked } from '../../services/feed/safety';
import { Chip, ConfirmSheet } from '../ui';

export function UnblockButton({ userId }: { userId: string }): ReactElement {
  const session = useSession();
  const name = useDisplayName(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Chip
        label="Unblock"
        accessibilityLabel={`Unblock ${name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Unblock ${name}?`}
          message="You'll see each other's public posts and troupe comments again. Follows that the block removed don't come back."
          confirmLabel="Unblock"
          isDestructive={false}
          onConfirm={() => setBlocked(session, userId, false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
