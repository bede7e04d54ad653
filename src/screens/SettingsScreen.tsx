import type { ReactElement } from 'react';
import { DisplaySettings } from '../components/settings/DisplaySettings';
import { SignOutRow } from '../components/settings/SignOutRow';
import { RowGroup, Screen } from '../components/ui';

export function SettingsScreen({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen title="Settings" onBack={onBack}>
      <DisplaySettings />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
