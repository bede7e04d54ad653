import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { CommentThread } from '../../services/troupes/commentThreads';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';

/** A line's number of comments. The icon is filled while any is unread. */
export function CommentBadge({
  thread,
}: {
  thread: CommentThread | undefined;
}): ReactElement | null {
  const palette = usePalette();
  if (!thread) {
    return null;
  }
  const { comments, unreadComments } = thread;
  const isUnread = unreadComments.length > 0;
  const tone = isUnread ? 'accent' : 'quiet';
  const label = formatCount(comments.length, 'comment');
  return (
    <View
      role="img"
      aria-label={isUnread ? `${label}, ${unreadComments.length} new` : label}
      style={styles.badge}
    >
      <MessageSquare
        size={15}
        color={palette[tone]}
        fill={isUnread ? palette.accent : 'none'}
      />
      <AppText variant="captionBold" tone={tone}>
        {comments.length}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
