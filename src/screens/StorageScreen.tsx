import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { StorageCategories } from '../components/storage/StorageCategories';
import { StorageSummary } from '../components/storage/StorageSummary';
import { TakesByScript } from '../components/storage/TakesByScript';
import { Button, LoadingView, Screen, StatusView } from '../components/ui';
import { useStorageUsage } from '../hooks/tape/useStorageUsage';

interface StorageScreenProps {
  onOpenTakes(scriptId: string): void;
  onBack(): void;
}

export function StorageScreen({
  onOpenTakes,
  onBack,
}: StorageScreenProps): ReactElement {
  const { usage, hasFailed, refresh, clear } = useStorageUsage();
  return (
    <Screen title="Storage" onBack={onBack}>
      {usage && (
        <>
          <StorageSummary usage={usage} />
          <StorageCategories usage={usage} onClear={clear} />
          <TakesByScript onOpenTakes={onOpenTakes} />
        </>
      )}
      {!usage && !hasFailed && <LoadingView label="Measuring the space used" />}
      {!usage && hasFailed && (
        <StatusView
          icon={HardDrive}
          tone="warning"
          title="Couldn't measure the space used"
          message="Your files are unchanged."
        >
          <Button label="Try again" onPress={refresh} />
        </StatusView>
      )}
    </Screen>
  );
}
