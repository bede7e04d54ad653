import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { StateScope } from '../components/app/StateScope';
import { SessionContext, useServices } from '../hooks/useServices';
import { SignInScreen } from '../screens/SignInScreen';
import { AppStack } from './AppStack';

export function SessionSwitch(): ReactElement | null {
  const state = useStore(useServices().sessions.state);
  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      throw state.error;
    case 'signedOut':
      return (
        <StateScope key="signedOut">
          <SignInScreen />
        </StateScope>
      );
    case 'signedIn':
      return (
        <StateScope key={state.session.userId}>
          <SessionContext value={state.session}>
            <AppStack />
          </SessionContext>
        </StateScope>
      );
  }
}
