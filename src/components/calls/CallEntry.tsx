import MicOff from 'lucide-react-native/icons/mic-off';
import { use, type ReactElement } from 'react';
import type { CallMedia } from '../../device/callDevices';
import { useCallEngine } from '../../hooks/calls/useCallEngine';
import { useCapturePermissions } from '../../hooks/usePermissions';
import { useDevices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { CallIntent } from '../../types/call';
import type { Troupe } from '../../types/troupe';
import { Button, LoadingView, Screen, StatusView } from '../ui';
import { CallView } from './CallView';

interface CallEntryProps {
  troupe: Troupe;
  intent: CallIntent;
  mediaPromise: Promise<CallMedia>;
  onBack(): void;
}

/** Asks for permissions, then enters the call. The camera is optional. */
export function CallEntry({
  troupe,
  intent,
  mediaPromise,
  onBack,
}: CallEntryProps): ReactElement {
  const media = use(mediaPromise);
  const { openSystemSettings } = useDevices();
  const { showError } = useToast();
  const permissions = useCapturePermissions();
  const engine = useCallEngine({
    troupeId: troupe.id,
    intent,
    media,
    ...permissions,
  });
  const openSettings = (): void => void openSystemSettings().catch(showError);

  if (engine && permissions?.hasMicrophone) {
    return (
      <CallView
        engine={engine}
        troupe={troupe}
        hasCameraPermission={permissions.hasCamera}
        onOpenSettings={openSettings}
        onLeave={onBack}
      />
    );
  }
  return (
    <Screen title={troupe.name} onBack={onBack}>
      {permissions?.hasMicrophone === false ? (
        <StatusView
          icon={MicOff}
          tone="warning"
          title="Cuelight needs the microphone"
          message="Your troupe can't hear you without it. Allow it in Settings, then come back."
        >
          <Button label="Open Settings" onPress={openSettings} />
        </StatusView>
      ) : (
        <LoadingView label="Asking for the camera and microphone" />
      )}
    </Screen>
  );
}
