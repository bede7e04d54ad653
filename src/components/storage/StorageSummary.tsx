import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { formatBytes } from '../../constants/bytes';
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
        {formatBytes(sum(Object.values(bytesByCategory)))}
      </AppText>
      <AppText tone="quiet">
        Used by your video and audio. This phone has {formatBytes(freeBytes)}{' '}
        free.
      </AppText>
    </Card>
  );
}
