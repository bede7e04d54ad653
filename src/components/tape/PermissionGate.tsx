import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useCapturePermissions } from '../../hooks/usePermissions';
import { useDevices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button, LoadingView, Screen, StatusView } from '../ui';

const DENIALS = {
  camera: {
    icon: VideoOff,
    title: 'Cuelight needs the camera',
    message:
      'It uses the camera to film your takes, which only you can see. Allow it in Settings, then come back.',
  },
  microphone: {
    icon: MicOff,
    title: 'Cuelight needs the microphone',
    message:
      'Without the microphone your takes would have no sound. Allow it in Settings, then come back.',
  },
  both: {
    icon: VideoOff,
    title: 'Cuelight needs the camera and microphone',
    message:
      'It uses them to film your takes, which only you can see. Allow both in Settings, then come back.',
  },
};

interface PermissionGateProps {
  onBack(): void;
  children: ReactElement;
}

export function PermissionGate({
  onBack,
  children,
}: PermissionGateProps): ReactElement {
  const { openSystemSettings } = useDevices();
  const { showError } = useToast();
  const permissions = useCapturePermissions();
  if (permissions?.hasCamera && permissions.hasMicrophone) {
    return children;
  }
  const cameraDenial = permissions?.hasMicrophone ? 'camera' : 'both';
  return (
    <Screen title="Self-tape" onBack={onBack}>
      {permissions ? (
        <StatusView
          tone="warning"
          {...DENIALS[permissions.hasCamera ? 'microphone' : cameraDenial]}
        >
          <Button
            label="Open Settings"
            onPress={() => void openSystemSettings().catch(showError)}
          />
        </StatusView>
      ) : (
        <LoadingView label="Asking for the camera and microphone" />
      )}
    </Screen>
  );
}
