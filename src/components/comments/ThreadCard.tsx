import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThreadLine } from '../../hooks/troupes/useThreadLine';
import type { CommentThread } from '../../services/troupes/commentThreads';
import { space } from '../../theme/tokens';
import { AppText, Card, Chip, ChipGroup } from '../ui';
import { CommentView } from './CommentView';
import { ThreadLine } from './ThreadLine';

interface ThreadCardProps {
  thread: CommentThread;
  onOpenLine(): void;
  onOpenThread(): void;
}

/** Shows a thread's unread comments, or its latest once all are read. */
export function ThreadCard({
  thread,
  onOpenLine,
  onOpenThread,
}: ThreadCardProps): ReactElement {
  const { line, location } = useThreadLine(thread);
  const { comments, unreadComments } = thread;
  const isUnread = unreadComments.length > 0;
  const shownComments = isUnread ? unreadComments : comments.slice(-1);
  return (
    <Card isHighlighted={isUnread} style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="overline"
          tone="quiet"
          numberOfLines={1}
          style={styles.location}
        >
          {location}
        </AppText>
        {isUnread && (
          <AppText variant="overline" tone="accent">
            {unreadComments.length} new
          </AppText>
        )}
      </View>
      <ThreadLine target={thread} />
      {shownComments.map(comment => (
        <CommentView key={comment.id} comment={comment} />
      ))}
      <ChipGroup>
        {line && (
          <Chip label="Go to line" isAccented={isUnread} onPress={onOpenLine} />
        )}
        <Chip
          label={
            comments.length > shownComments.length
              ? `All ${comments.length} comments`
              : 'Reply'
          }
          onPress={onOpenThread}
        />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, paddingBottom: space.sm, gap: space.md },
  header: { flexDirection: 'row', gap: space.sm },
  location: { flex: 1 },
});
