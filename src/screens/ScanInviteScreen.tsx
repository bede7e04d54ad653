import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { InviteViewfinder } from '../components/troupes/InviteViewfinder';
import {
  Button,
  LoadingView,
  OfflineBanner,
  Screen,
  StatusView,
} from '../components/ui';
import { useCameraPermission } from '../hooks/usePermissions';
import { useDevices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';

interface ScanInviteScreenProps {
  onBack(): void;
  onTypeCode(): void;
  onOpenTroupe(troupeId: string): void;
}

export function ScanInviteScreen({
  onBack,
  onTypeCode,
  onOpenTroupe,
}: ScanInviteScreenProps): ReactElement {
  const devices = useDevices();
  const { showError } = useToast();
  const permission = useCameraPermission();
  return (
    <Screen
      title="Scan an invite"
      onBack={onBack}
      footer={
        <Button
          variant="secondary"
          label="Type the code instead"
          onPress={onTypeCode}
        />
      }
    >
      <OfflineBanner message="Go online to join a troupe." />
      {permission === 'pending' && (
        <LoadingView label="Asking for the camera" />
      )}
      {permission === 'granted' && (
        <InviteViewfinder onOpenTroupe={onOpenTroupe} />
      )}
      {permission === 'denied' && (
        <StatusView
          icon={CameraOff}
          tone="warning"
          title="Cuelight can't use the camera"
          message="It needs the camera to read the QR code, and records nothing. Allow it in Settings, or type the code."
        >
          <Button
            label="Open Settings"
            onPress={() => void devices.openSystemSettings().catch(showError)}
          />
        </StatusView>
      )}
    </Screen>
  );
}
