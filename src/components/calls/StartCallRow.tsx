import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import { useOngoingCall } from '../../hooks/calls/useOngoingCall';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CALL_LIMITS } from '../../types/call';
import { PaywallSheet } from '../billing/PaywallSheet';
import { Row } from '../ui';

interface StartCallRowProps {
  troupeId: string;
  onOpenCall(troupeId: string): void;
}

export function StartCallRow({
  troupeId,
  onOpenCall,
}: StartCallRowProps): ReactElement {
  const call = useOngoingCall(troupeId);
  const { isPro } = usePlan();
  const isOnline = useIsOnline();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const startHint = isPro
    ? `Up to ${CALL_LIMITS.cameraCount} on camera, the rest on sound`
    : 'Pro starts it, anyone joins';
  const subtitle = call
    ? `${formatCount(Object.keys(call.participants).length, 'person', 'people')} in it now`
    : startHint;
  return (
    <>
      <Row
        icon={Video}
        title={call && isOnline ? 'Join the video call' : 'Start a video call'}
        subtitle={isOnline ? subtitle : 'Calls need a connection'}
        isDisabled={!isOnline}
        hasChevron
        onPress={() =>
          call || isPro ? onOpenCall(troupeId) : setIsPaywallOpen(true)
        }
      />
      {isPaywallOpen && (
        <PaywallSheet
          reason="start-call"
          onClose={() => setIsPaywallOpen(false)}
        />
      )}
    </>
  );
}
