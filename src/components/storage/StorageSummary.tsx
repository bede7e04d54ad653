import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { formatFileSize } from '../../constants/format';
import type { StorageUsage } from '../../hooks/tape/useStorageUsage';
import { AppText, Card } from '../ui';

export function StorageSummary({
  usage: { bytesByCategory, freeBytes },
}: {
  usage: StorageUsage;
}): ReactElement {
  return (
    <Card>
      <AppText variant="display">
        {formatFileSize(sum(Object.values(bytesByCategory)))}
      </AppText>
      <AppText tone="quiet">
        Used by your video and audio. This phone has {formatFileSize(freeBytes)}{' '}
        free.
      </AppText>
    </Card>
  );
}
