import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberName } from '../../hooks/troupes/useTroupeMembers';
import { MODERATION_NOTES } from '../../constants/moderationNotes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { space } from '../../theme/tokens';
import type { Comment } from '../../types/comment';
import { PersonAvatar } from '../people/PersonAvatar';
import { AppText } from '../ui';

function CommentTime({ publishedAt }: Pick<Comment, 'publishedAt'>): string {
  const isOnline = useIsOnline();
  const time = useRelativeTime(publishedAt ?? 0);
  if (publishedAt === null) {
    return isOnline ? 'Sending' : 'Waiting to send';
  }
  return time;
}

export function CommentView({
  comment,
  trailing,
}: {
  comment: Comment;
  trailing?: ReactNode;
}): ReactElement {
  const authorName = useMemberName(comment.authorId);
  return (
    <View style={styles.comment}>
      <PersonAvatar userId={comment.authorId} />
      <View style={styles.texts}>
        <View style={styles.byline}>
          <AppText variant="label">{authorName}</AppText>
          <AppText variant="caption" tone="quiet">
            <CommentTime publishedAt={comment.publishedAt} />
          </AppText>
        </View>
        <AppText>{comment.body}</AppText>
        {comment.status !== 'live' && (
          <AppText variant="caption" tone="warning">
            {MODERATION_NOTES[comment.status]}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
