import type { ReactElement } from 'react';
import { PrivacySections } from '../components/settings/PrivacySections';
import { Screen } from '../components/ui';

export function PrivacyScreen({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen title="Privacy" onBack={onBack}>
      <PrivacySections />
    </Screen>
  );
}
