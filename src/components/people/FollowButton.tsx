import { useState, type ReactElement } from 'react';
import { useDisplayName, useFollowStatus } from '../../hooks/feed/usePeople';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { followUser, unfollowUser } from '../../services/feed/follows';
import { Button, Chip, ConfirmSheet } from '../ui';

const STATUS_TEXTS = {
  pending: {
    label: 'Requested',
    warning:
      'Your request is withdrawn, and their public posts leave your feed.',
  },
  accepted: {
    label: 'Following',
    warning:
      "Their posts leave your feed. To see what they share with contacts, you'd have to ask again.",
  },
};

interface FollowButtonProps {
  userId: string;
  /** Draws a full-width button in place of a row's chip. */
  isLarge?: boolean;
}

export function FollowButton({
  userId,
  isLarge = false,
}: FollowButtonProps): ReactElement {
  const session = useSession();
  const { showError } = useToast();
  const name = useDisplayName(userId);
  const status = useFollowStatus(userId);
  const [isConfirming, setIsConfirming] = useState(false);

  const label = status ? STATUS_TEXTS[status].label : 'Follow';
  const handlePress = (): void => {
    if (status) {
      setIsConfirming(true);
    } else {
      followUser(session, userId, name).catch(showError);
    }
  };
  return (
    <>
      {isLarge ? (
        <Button
          variant={status ? 'secondary' : 'primary'}
          label={label}
          onPress={handlePress}
        />
      ) : (
        <Chip
          label={label}
          accessibilityLabel={`${label} ${name}`}
          isAccented={!status}
          onPress={handlePress}
        />
      )}
      {isConfirming && status && (
        <ConfirmSheet
          title={`Unfollow ${name}?`}
          message={STATUS_TEXTS[status].warning}
          confirmLabel="Unfollow"
          onConfirm={() => unfollowUser(session, userId, name)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
