import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnPosts } from '../../hooks/feed/usePosts';
import { useSession } from '../../hooks/useServices';
import type { ConnectionList } from '../../services/feed/feedQueries';
import { space } from '../../theme/tokens';
import { PostList } from '../feed/PostList';
import { Button, OfflineBanner, StatusView } from '../ui';
import { ProfileHeader } from './ProfileHeader';
import { ProfilePhotoButton } from './ProfilePhotoButton';

export interface OwnProfileProps {
  onOpenConnections(list: ConnectionList): void;
  onNewPost(): void;
}

export function OwnProfile({
  onOpenConnections,
  onNewPost,
}: OwnProfileProps): ReactElement {
  const { userId } = useSession();
  const posts = useOwnPosts();
  return (
    <PostList
      posts={posts}
      header={
        <>
          <OfflineBanner message="Your changes are sent when you're back online." />
          <ProfileHeader userId={userId}>
            <ProfilePhotoButton />
          </ProfileHeader>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label="Followers"
              style={styles.button}
              onPress={() => onOpenConnections('followers')}
            />
            <Button
              variant="secondary"
              label="Following"
              style={styles.button}
              onPress={() => onOpenConnections('following')}
            />
          </View>
        </>
      }
      footer={
        posts.items.length === 0 && (
          <StatusView
            icon={Clapperboard}
            title="No posts yet"
            message="Post a take, a clip or a photo. It stays private unless you choose to share it."
          >
            <Button label="Make your first post" onPress={onNewPost} />
          </StatusView>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
