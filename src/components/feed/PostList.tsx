import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClipPlayback } from '../../hooks/feed/useClipPlayback';
import type { PagedList } from '../../hooks/feed/usePagedQuery';
import { useSession } from '../../hooks/useServices';
import { space } from '../../theme/tokens';
import type { Post } from '../../types/post';
import { SafetyMenu } from '../safety/SafetyMenu';
import { ListFooter } from './ListFooter';
import { OwnPostMenu } from './OwnPostMenu';
import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };
/** The next page loads when fewer posts than this are left below the screen. */
const PREFETCH_POST_COUNT = 3;

interface PostListProps {
  posts: PagedList<Post>;
  header: ReactNode;
  /** Shown once the last post has loaded. */
  footer: ReactNode;
  onOpenProfile?(userId: string): void;
}

export function PostList({
  posts,
  header,
  footer,
  onOpenProfile,
}: PostListProps): ReactElement {
  const { userId } = useSession();
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const [viewableIndexes, setViewableIndexes] = useState<number[]>([]);
  const [isAtTop, setIsAtTop] = useState(true);
  const playback = useClipPlayback(
    viewableIndexes.flatMap(index => posts.items[index] ?? []),
  );

  // Unlike onEndReached, this also continues past a page whose posts are all hidden.
  useEffect(() => {
    if (
      posts.items.length - Math.max(0, ...viewableIndexes) <=
      PREFETCH_POST_COUNT
    ) {
      posts.loadMore();
    }
  }, [posts, viewableIndexes]);

  const closeMenu = (): void => setMenuPost(null);
  return (
    <>
      <FlashList
        data={posts.items}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        // A new post appears at the top, but never pushes down what is being read.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) =>
          setIsAtTop(nativeEvent.contentOffset.y <= 0)
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewableIndexes(viewableItems.flatMap(({ index }) => index ?? []))
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          <ListFooter list={posts} loadingLabel="Getting posts">
            {footer}
          </ListFooter>
        }
        renderItem={({ item }) => (
          <PostCard
            post={item}
            playback={playback}
            onOpenMenu={setMenuPost}
            onOpenProfile={onOpenProfile}
          />
        )}
      />
      {menuPost &&
        (menuPost.authorId === userId ? (
          <OwnPostMenu post={menuPost} onClose={closeMenu} />
        ) : (
          <SafetyMenu
            target={{ kind: 'post', postId: menuPost.id }}
            authorId={menuPost.authorId}
            onClose={closeMenu}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
});
