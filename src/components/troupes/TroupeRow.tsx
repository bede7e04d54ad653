import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useUnreadCommentCount } from '../../hooks/troupes/useCommentThreads';
import { useTroupeScripts } from '../../hooks/troupes/useTroupeScripts';
import type { Troupe } from '../../types/troupe';
import { Avatar, Row } from '../ui';

export function TroupeRow({
  troupe,
  onPress,
}: {
  troupe: Troupe;
  onPress(): void;
}): ReactElement {
  const scripts = useTroupeScripts(troupe.id);
  const unreadCount = useUnreadCommentCount(troupe.id);
  const details = [
    formatCount(troupe.memberIds.length, 'member'),
    scripts.length > 0 && formatCount(scripts.length, 'script'),
    unreadCount > 0 && formatCount(unreadCount, 'new comment'),
  ];
  return (
    <Row
      leading={<Avatar name={troupe.name} />}
      title={troupe.name}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron
      onPress={onPress}
    />
  );
}
