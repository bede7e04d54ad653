import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTroupes } from '../../hooks/troupes/useTroupes';
import type { Troupe } from '../../types/troupe';
import { Button, Screen, StatusView } from '../ui';
import { ServerLoadingView } from '../app/ServerLoadingView';

interface TroupeGateProps {
  troupeId: string;
  onBack(): void;
  children(troupe: Troupe): ReactElement;
}

/** Renders its children for as long as the user is in the troupe. */
export function TroupeGate({
  troupeId,
  onBack,
  children,
}: TroupeGateProps): ReactElement {
  const { hasSynced, troupesById } = useTroupes();
  const troupe = troupesById.get(troupeId);
  if (troupe) {
    return children(troupe);
  }
  return (
    <Screen title="Troupe" onBack={onBack}>
      {hasSynced ? (
        <StatusView
          icon={Users}
          tone="warning"
          title="You're no longer in this troupe"
          message="Your own scripts and notes are still yours."
        >
          <Button label="Back" onPress={onBack} />
        </StatusView>
      ) : (
        <ServerLoadingView label="Opening the troupe" />
      )}
    </Screen>
  );
}
