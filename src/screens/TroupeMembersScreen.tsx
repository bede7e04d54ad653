import type { ReactElement } from 'react';
import { MemberList } from '../components/troupes/MemberList';
import { TroupeGate } from '../components/troupes/TroupeGate';
import { OfflineBanner, Screen } from '../components/ui';

export function TroupeMembersScreen({
  troupeId,
  onBack,
  onOpenProfile,
}: {
  troupeId: string;
  onBack(): void;
  onOpenProfile(userId: string): void;
}): ReactElement {
  return (
    <TroupeGate troupeId={troupeId} onBack={onBack}>
      {troupe => (
        <Screen title="Members" onBack={onBack}>
          <OfflineBanner message="This is the list as it was when you were last online." />
          <MemberList troupe={troupe} onOpenProfile={onOpenProfile} />
        </Screen>
      )}
    </TroupeGate>
  );
}
