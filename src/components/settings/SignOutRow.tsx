import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { usePendingOperationCount } from '../../hooks/useOutbox';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet, Row } from '../ui';

export function SignOutRow(): ReactElement {
  const { auth } = useServices();
  const pendingCount = usePendingOperationCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={LogOut}
        title="Sign out"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={
            pendingCount > 0
              ? `You have ${formatCount(pendingCount, 'change')} not backed up yet. Unsent work stays on this phone, and is sent the next time you sign in here.`
              : 'Your scripts will be here when you sign back in.'
          }
          confirmLabel="Sign out"
          onConfirm={() => auth.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
