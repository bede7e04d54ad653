import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevices } from '../hooks/useServices';

/** Opens the join screen for an invite link. One that arrives while signed out waits for this to mount. */
export function InviteLinkListener(): null {
  const { pendingInviteCode } = useDevices();
  const code = useStore(pendingInviteCode);
  const container = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (container && code !== null) {
      pendingInviteCode.setState(null);
      container.dispatch(StackActions.push('JoinTroupe', { code }));
    }
  }, [container, code, pendingInviteCode]);

  return null;
}
