import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  usePendingOperationCount,
  useRefusedOperations,
} from '../../hooks/useOutbox';
import { Row } from '../ui';

export function BackupStatusRow(): ReactElement {
  const pendingCount = usePendingOperationCount();
  const refusedCount = useRefusedOperations().length;
  const isOnline = useIsOnline();
  if (pendingCount > 0) {
    return (
      <Row
        icon={CloudUpload}
        title={`${formatCount(pendingCount, 'change')} to send`}
        subtitle={
          isOnline
            ? 'Saved on this phone, and on the way'
            : "Saved on this phone until you're online"
        }
      />
    );
  }
  return refusedCount > 0 ? (
    <Row
      icon={CloudUpload}
      title={`${formatCount(refusedCount, 'change')} not saved`}
      subtitle="Review this at the top of your Library"
    />
  ) : (
    <Row icon={CloudCheck} title="Scripts and progress are backed up" />
  );
}
