import Ban from 'lucide-react-native/icons/ban';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFollowStatus } from '../../hooks/feed/usePeople';
import { useProfilePosts } from '../../hooks/feed/usePosts';
import { useBlockedIds, useIsBlockQueued } from '../../hooks/feed/useSafety';
import { hasErrorCode } from '../../types/errors';
import { PostList } from '../feed/PostList';
import { UnblockButton } from '../safety/UnblockButton';
import { AppText, LoadingView, OfflineBanner, StatusView } from '../ui';
import { FollowButton } from './FollowButton';
import { ProfileHeader } from './ProfileHeader';

const FOLLOW_NOTES = {
  none: 'Follow to get their posts in your feed.',
  pending: 'You see their public posts until they accept you.',
  accepted: "You're one of their contacts.",
};

function ProfilePosts({ userId }: { userId: string }): ReactElement {
  const posts = useProfilePosts(userId);
  const status = useFollowStatus(userId);
  if (hasErrorCode(posts.error, 'permission-denied')) {
    return (
      <StatusView
        icon={UserX}
        tone="warning"
        title="This profile isn't available"
        message="You can't see their posts or follow them."
      />
    );
  }
  return (
    <PostList
      posts={posts}
      header={
        <>
          <OfflineBanner message="Go online to see their posts." />
          <ProfileHeader userId={userId}>
            <AppText variant="caption" tone="quiet">
              {FOLLOW_NOTES[status ?? 'none']}
            </AppText>
          </ProfileHeader>
          <FollowButton userId={userId} isLarge />
        </>
      }
      footer={
        posts.items.length === 0 && (
          <StatusView
            icon={Clapperboard}
            title={status === 'accepted' ? 'No posts yet' : 'No public posts'}
            message="Clips and photos that they share with you appear here."
          />
        )
      }
    />
  );
}

export function OtherProfile({ userId }: { userId: string }): ReactElement {
  const isBlocked = useBlockedIds().has(userId);
  const isBlockQueued = useIsBlockQueued(userId);
  if (isBlocked) {
    return (
      <ScrollView contentContainerStyle={styles.status}>
        {' '}
        <StatusView
          icon={Ban}
          tone="danger"
          title="You blocked this person"
          message="You can't see each other's posts or comments, or follow each other."
        >
          <UnblockButton userId={userId} />
        </StatusView>
      </ScrollView>
    );
  }
  // The rules deny the posts until the server has the unblock.
  return isBlockQueued ? (
    <LoadingView label="Unblocking. This needs a connection." />
  ) : (
    <ProfilePosts userId={userId} />
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1 } });
