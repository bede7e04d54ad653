import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberName } from '../../hooks/troupes/useTroupeMembers';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme/tokens';
import type { Comment } from '../../types/comment';
import { AppText, Avatar } from '../ui';

const STATUS_NOTES = {
  hidden: 'Hidden while a moderator reviews it. Only you can see it.',
  removed: 'Removed by a moderator. Only you can see it.',
};

function CommentTime({ publishedAt }: Pick<Comment, 'publishedAt'>): string {
  const isOnline = useIsOnline();
  const now = useCurrentTime(
    time =>
      (Math.floor(time / millisecondsInMinute) + 1) * millisecondsInMinute,
  );
  if (publishedAt === null) {
    return isOnline ? 'Sending' : 'Waiting to send';
  }
  return now - publishedAt < millisecondsInMinute
    ? 'Just now'
    : formatDistanceStrict(publishedAt, now, { addSuffix: true });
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
      <Avatar name={authorName} />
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
            {STATUS_NOTES[comment.status]}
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
