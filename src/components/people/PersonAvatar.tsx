import type { ReactElement } from 'react';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { useProfile } from '../../hooks/useAccount';
import { Avatar } from '../ui';

/** A user's profile photo, or their initials until it loads. */
export function PersonAvatar({
  userId,
  size,
}: {
  userId: string;
  size?: number;
}): ReactElement {
  const profile = useProfile(userId);
  const { uri } = useMediaUri(profile?.avatarKey ?? null, {
    keepOffline: true,
  });
  return (
    <Avatar name={profile?.displayName ?? ''} imageUrl={uri} size={size} />
  );
}
