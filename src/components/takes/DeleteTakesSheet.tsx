import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useSession } from '../../hooks/useServices';
import { deleteTakes } from '../../services/tape/takes';
import type { Take } from '../../types/take';
import { ConfirmSheet } from '../ui';

export function DeleteTakesSheet({
  takes,
  onClose,
}: {
  takes: readonly Take[];
  onClose(): void;
}): ReactElement {
  const session = useSession();
  return (
    <ConfirmSheet
      title={`Delete ${formatCount(takes.length, 'discarded take')}?`}
      message="This deletes every copy that Cuelight has, and can't be undone."
      confirmLabel="Delete for good"
      isDestructive
      onConfirm={() => deleteTakes(session, takes)}
      onClose={onClose}
    />
  );
}
