import Ban from 'lucide-react-native/icons/ban';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { BackupStatusRow } from '../components/settings/BackupStatusRow';
import { DisplaySettings } from '../components/settings/DisplaySettings';
import { ExportDataRow } from '../components/settings/ExportDataRow';
import { SignOutRow } from '../components/settings/SignOutRow';
import { Row, RowGroup, Screen } from '../components/ui';

interface AppSettingsScreenProps {
  onBack(): void;
  onOpenStorage(): void;
  onOpenPrivacy(): void;
  onOpenBlockedPeople(): void;
  onOpenAbout(): void;
}

export function AppSettingsScreen({
  onBack,
  onOpenStorage,
  onOpenPrivacy,
  onOpenBlockedPeople,
  onOpenAbout,
}: AppSettingsScreenProps): ReactElement {
  return (
    <Screen title="Settings" onBack={onBack}>
      <DisplaySettings />
      <RowGroup title="Your data">
        <BackupStatusRow />
        <Row
          icon={HardDrive}
          title="Storage"
          hasChevron
          onPress={onOpenStorage}
        />
        <ExportDataRow />
        <Row
          icon={Ban}
          title="Blocked people"
          hasChevron
          onPress={onOpenBlockedPeople}
        />
        <Row
          icon={ShieldCheck}
          title="Privacy"
          hasChevron
          onPress={onOpenPrivacy}
        />
      </RowGroup>
      <RowGroup title="Cuelight">
        <Row
          icon={Info}
          title="About and licences"
          hasChevron
          onPress={onOpenAbout}
        />
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
