import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { IncomingCalls } from '../components/calls/IncomingCalls';

export function IncomingCallListener(): ReactElement {
  const container = useContext(NavigationContainerRefContext);
  return (
    <IncomingCalls
      onJoin={troupeId =>
        container?.dispatch(
          StackActions.push('Call', { troupeId, isAnswering: true }),
        )
      }
    />
  );
}
