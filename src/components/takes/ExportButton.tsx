import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { Button } from '../ui';

export function ExportButton({
  keptCount,
  onPress,
}: {
  keptCount: number;
  onPress(): void;
}): ReactElement {
  return (
    <Button
      icon={Share}
      label={
        keptCount > 0
          ? `Export ${formatCount(keptCount, 'kept take')}`
          : 'Keep a take to export it'
      }
      isDisabled={keptCount === 0}
      onPress={onPress}
    />
  );
}
