import { useEffect, useState } from 'react';
import { defineCall } from '../../services/calls/callCollections';
import { watchDocuments } from '../../services/calls/liveDocuments';
import { callSchema, type Call } from '../../types/call';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useServices';
import { useHandledCalls } from './useHandledCalls';
import { useAreCallsSuppressed } from './useSuppressCalls';

/** Follows the server directly, because a cached call that has since ended must not ring. */
export function useIncomingCall(troupeId: string): Call | undefined {
  const session = useSession();
  const isOnline = useIsOnline();
  const isSuppressed = useAreCallsSuppressed();
  const { isHandled } = useHandledCalls();
  const [call, setCall] = useState<Call>();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const stopWatching = watchDocuments(
      session,
      defineCall(troupeId).query,
      callSchema,
      ([latest]) => setCall(latest),
    );
    return () => {
      stopWatching();
      setCall(undefined);
    };
  }, [session, troupeId, isOnline]);

  return call &&
    call.state !== 'ended' &&
    !isSuppressed &&
    !isHandled(call) &&
    !call.participants[session.userId]
    ? call
    : undefined;
}
