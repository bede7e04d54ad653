import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { formatTakeName, updateTake } from '../../services/tape/takes';
import type { Take } from '../../types/take';
import { Button } from '../ui';

interface ExportButtonProps {
  keptCount: number;
  /** Marked as kept before `onExport` when `keptCount` is 0. */
  selectedTake: Take;
  onExport(): void;
}

export function ExportButton({
  keptCount,
  selectedTake,
  onExport,
}: ExportButtonProps): ReactElement {
  const session = useSession();
  const { showError } = useToast();
  if (keptCount > 0) {
    return (
      <Button
        icon={Share}
        label={`Export ${formatCount(keptCount, 'kept take')}`}
        onPress={onExport}
      />
    );
  }
  return (
    <Button
      icon={Share}
      label={`Keep and export ${formatTakeName(selectedTake)}`}
      onPress={() =>
        void updateTake(session, selectedTake, { isKept: true }).then(
          onExport,
          showError,
        )
      }
    />
  );
}
