import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { CreateTroupeSheet } from '../components/troupes/CreateTroupeSheet';
import { TroupeRow } from '../components/troupes/TroupeRow';
import {
  Button,
  IconButton,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  StatusView,
} from '../components/ui';
import { ServerLoadingView } from '../components/app/ServerLoadingView';
import { useTroupes } from '../hooks/troupes/useTroupes';
import { useIsOnline } from '../hooks/useIsOnline';

interface TroupesScreenProps {
  onBack(): void;
  onOpenTroupe(troupeId: string): void;
  onTypeCode(): void;
  onScanCode(): void;
}

export function TroupesScreen({
  onBack,
  onOpenTroupe,
  onTypeCode,
  onScanCode,
}: TroupesScreenProps): ReactElement {
  const { isLoaded, hasSynced, troupes } = useTroupes();
  const isOnline = useIsOnline();
  const [isCreating, setIsCreating] = useState(false);
  const isLoading = !isLoaded || (!hasSynced && isOnline);
  return (
    <Screen
      title="Troupes"
      onBack={onBack}
      headerRight={
        <IconButton
          icon={Plus}
          label="New troupe"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <OfflineBanner message="Go online to create or join a troupe." />
      {troupes.length > 0 && (
        <RowGroup>
          {troupes.map(troupe => (
            <TroupeRow
              key={troupe.id}
              troupe={troupe}
              onPress={() => onOpenTroupe(troupe.id)}
            />
          ))}
        </RowGroup>
      )}
      {troupes.length === 0 && isLoading && (
        <ServerLoadingView label="Getting your troupes" />
      )}
      {troupes.length === 0 && !isLoading && (
        <StatusView
          icon={Users}
          title="Rehearse as a company"
          message="Work from one script, run lines against each other's voices and leave feedback on any line."
        >
          <Button label="Create a troupe" onPress={() => setIsCreating(true)} />
        </StatusView>
      )}
      <RowGroup title="Have an invite?">
        <Row
          icon={ScanQrCode}
          title="Scan a QR code"
          hasChevron
          onPress={onScanCode}
        />
        <Row
          icon={Keyboard}
          title="Type a code"
          hasChevron
          onPress={onTypeCode}
        />
      </RowGroup>
      {isCreating && (
        <CreateTroupeSheet
          onCreated={({ id }) => onOpenTroupe(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
