import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { usePendingInviteCode } from '../../hooks/troupes/usePendingInviteCode';
import { useDevices } from '../../hooks/useServices';
import { Banner } from '../ui';

export function PendingInviteBanner(): ReactElement | null {
  const { pendingInvite } = useDevices();
  return usePendingInviteCode() === null ? null : (
    <Banner
      tone="accent"
      icon={Users}
      title="You're invited to a troupe"
      message="Create an account or sign in, then choose whether to join."
      action={{
        label: 'Ignore the invite',
        onPress: () => pendingInvite.setState(null),
      }}
    />
  );
}
