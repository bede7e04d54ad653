import type { ReactElement, ReactNode } from 'react';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { Row } from '../ui';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps {
  userId: string;
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onOpenProfile?(userId: string): void;
}

export function PersonRow({
  userId,
  onOpenProfile,
  ...rowProps
}: PersonRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      leading={<PersonAvatar userId={userId} />}
      title={useDisplayName(userId)}
      onPress={onOpenProfile && (() => onOpenProfile(userId))}
    />
  );
}
