import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { usePendingInviteCode } from '../hooks/troupes/usePendingInviteCode';
import { useDevices } from '../hooks/useServices';

/** Opens the join screen, which asks for confirmation. A link that arrives while signed out waits for this to mount. */
export function InviteLinkListener(): null {
  const { pendingInvite } = useDevices();
  const code = usePendingInviteCode();
  const container = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (container && code !== null) {
      pendingInvite.setState(null);
      container.dispatch(StackActions.push('JoinTroupe', { code }));
    }
  }, [container, code, pendingInvite]);

  return null;
}
