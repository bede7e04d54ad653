import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FeedHeader } from '../components/feed/FeedHeader';
import { PostList } from '../components/feed/PostList';
import { SuggestedPeople } from '../components/people/SuggestedPeople';
import {
  AppText,
  Button,
  IconButton,
  Screen,
  StatusView,
} from '../components/ui';
import { useFeed } from '../hooks/feed/usePosts';
import { space } from '../theme/tokens';

interface FeedScreenProps {
  onBack(): void;
  onFindPeople(): void;
  onNewPost(): void;
  onOpenProfile(userId: string): void;
  onOpenRequests(): void;
}

export function FeedScreen({
  onBack,
  onFindPeople,
  onNewPost,
  onOpenProfile,
  onOpenRequests,
}: FeedScreenProps): ReactElement {
  const posts = useFeed();
  return (
    <Screen
      title="Feed"
      onBack={onBack}
      isScrollable={false}
      headerRight={
        <>
          <IconButton
            icon={Search}
            label="Search for people"
            onPress={onFindPeople}
          />
          <IconButton icon={Plus} label="New post" onPress={onNewPost} />
        </>
      }
    >
      <PostList
        posts={posts}
        onOpenProfile={onOpenProfile}
        header={
          <FeedHeader
            onOpenProfile={onOpenProfile}
            onOpenRequests={onOpenRequests}
          />
        }
        footer={
          <>
            {posts.items.length === 0 ? (
              <StatusView
                icon={Users}
                title="Follow other actors"
                message="Their clips and photos appear here, along with your own."
              >
                <Button label="Find people" onPress={onFindPeople} />
              </StatusView>
            ) : (
              <AppText
                variant="caption"
                tone="quiet"
                isCentered
                style={styles.endNote}
              >
                You're all caught up.
              </AppText>
            )}
            <SuggestedPeople onOpenProfile={onOpenProfile} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ endNote: { paddingBottom: space.md } });
