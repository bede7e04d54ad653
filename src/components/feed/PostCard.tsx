import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODERATION_NOTES } from '../../constants/moderationNotes';
import type { ClipPlayback } from '../../hooks/feed/useClipPlayback';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { getPostTime } from '../../hooks/feed/usePosts';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { space } from '../../theme/tokens';
import type { Post } from '../../types/post';
import { PersonRow } from '../people/PersonRow';
import { AppText, Banner, Card, IconButton } from '../ui';
import { PostMedia } from './PostMedia';
import { UploadStatus } from './UploadStatus';
import { VISIBILITY_OPTIONS } from './VisibilityPicker';

interface PostCardProps {
  post: Post;
  playback: ClipPlayback;
  onOpenMenu(post: Post): void;
  onOpenProfile?(userId: string): void;
}

export function PostCard({
  post,
  playback,
  onOpenMenu,
  onOpenProfile,
}: PostCardProps): ReactElement {
  const authorName = useDisplayName(post.authorId);
  const time = useRelativeTime(getPostTime(post));
  const { status, caption, isUploaded } = post;
  const isModerated = status === 'hidden' || status === 'removed';
  return (
    <Card role="article" style={styles.card}>
      <PersonRow
        userId={post.authorId}
        subtitle={`${time} · ${VISIBILITY_OPTIONS[post.visibility].label}`}
        onOpenProfile={onOpenProfile}
        trailing={
          <View style={styles.menuButton}>
            <IconButton
              icon={Ellipsis}
              label="Post options"
              tone="quiet"
              onPress={() => onOpenMenu(post)}
            />
          </View>
        }
      />
      {/* Keyed, so that a recycled card never shows the previous post's media. */}
      <PostMedia
        key={post.id}
        post={post}
        authorName={authorName}
        playback={playback}
      />
      {(caption !== '' || !isUploaded || isModerated) && (
        <View style={styles.texts}>
          {caption !== '' && <AppText>{caption}</AppText>}
          {!isUploaded && <UploadStatus post={post} />}
          {isModerated && <Banner message={MODERATION_NOTES[status]} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: space.md, overflow: 'hidden' },
  menuButton: { marginHorizontal: -space.md },
  texts: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
