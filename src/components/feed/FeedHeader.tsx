import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useFollowRequestsLabel } from '../../hooks/feed/usePeople';
import { useSession } from '../../hooks/useServices';
import { canShareMedia } from '../../services/media/mediaStores';
import { MEDIA_SHARING_UNAVAILABLE_MESSAGE } from '../../types/media';
import { PersonAvatar } from '../people/PersonAvatar';
import { Banner, OfflineBanner, Row, RowGroup } from '../ui';

interface FeedHeaderProps {
  onOpenProfile(userId: string): void;
  onOpenRequests(): void;
}

export function FeedHeader({
  onOpenProfile,
  onOpenRequests,
}: FeedHeaderProps): ReactElement {
  const session = useSession();
  const requestsLabel = useFollowRequestsLabel();
  return (
    <>
      <OfflineBanner message="New posts load when you're back online. Anything you post is sent then." />
      {!canShareMedia(session) && (
        <Banner message={MEDIA_SHARING_UNAVAILABLE_MESSAGE} />
      )}
      <RowGroup>
        <Row
          leading={<PersonAvatar userId={session.userId} />}
          title="Your profile"
          hasChevron
          onPress={() => onOpenProfile(session.userId)}
        />
        {requestsLabel !== undefined && (
          <Row
            icon={UserPlus}
            title={requestsLabel}
            hasChevron
            onPress={onOpenRequests}
          />
        )}
      </RowGroup>
    </>
  );
}
