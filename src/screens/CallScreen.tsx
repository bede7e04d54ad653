import { lazy, Suspense, useState, type ReactElement } from 'react';
import { TroupeGate } from '../components/troupes/TroupeGate';
import { LoadingView, Screen } from '../components/ui';
import { useOngoingCall } from '../hooks/calls/useOngoingCall';
import { useSuppressCalls } from '../hooks/calls/useSuppressCalls';
import { useDevices } from '../hooks/useServices';
import type { CallIntent } from '../types/call';

const CallEntry = lazy(async () => ({
  default: (await import('../components/calls/CallEntry')).CallEntry,
}));

interface CallScreenProps {
  troupeId: string;
  /** Answering never starts a new call, even if the answered one has just ended. */
  isAnswering?: boolean;
  onBack(): void;
}

export function CallScreen({
  troupeId,
  isAnswering,
  onBack,
}: CallScreenProps): ReactElement {
  const ongoingCall = useOngoingCall(troupeId);
  const [intent] = useState<CallIntent>(
    isAnswering || ongoingCall ? 'join' : 'start',
  );
  const [mediaPromise] = useState(useDevices().loadCallMedia);
  useSuppressCalls(true);
  return (
    <TroupeGate troupeId={troupeId} onBack={onBack}>
      {troupe => (
        <Suspense
          fallback={
            <Screen title={troupe.name} onBack={onBack}>
              <LoadingView label="Opening the call" />
            </Screen>
          }
        >
          <CallEntry
            troupe={troupe}
            intent={intent}
            mediaPromise={mediaPromise}
            onBack={onBack}
          />
        </Suspense>
      )}
    </TroupeGate>
  );
}
