import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThreadCard } from '../components/comments/ThreadCard';
import { ThreadLine } from '../components/comments/ThreadLine';
import { ThreadSheet } from '../components/comments/ThreadSheet';
import {
  Button,
  IconButton,
  LoadingView,
  OfflineBanner,
  Screen,
  StatusView,
} from '../components/ui';
import { useCommentThreads } from '../hooks/troupes/useCommentThreads';
import { useTroupes } from '../hooks/troupes/useTroupes';
import { useSession } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import {
  markThreadsRead,
  type CommentThread,
} from '../services/troupes/commentThreads';
import { space } from '../theme/tokens';

interface FeedbackScreenProps {
  troupeId?: string;
  onBack(): void;
  onOpenTroupes(): void;
  onOpenLine(scriptId: string, lineId: string): void;
}

export function FeedbackScreen({
  troupeId,
  onBack,
  onOpenTroupes,
  onOpenLine,
}: FeedbackScreenProps): ReactElement {
  const session = useSession();
  const { showError } = useToast();
  const { troupes } = useTroupes();
  const { isLoaded, threads } = useCommentThreads({ troupeId });
  const [openThread, setOpenThread] = useState<CommentThread | null>(null);
  const markRead = (readThreads: readonly CommentThread[]): void =>
    void markThreadsRead(session, readThreads).catch(showError);
  const hasUnread = threads.some(
    ({ unreadComments }) => unreadComments.length > 0,
  );
  const hasThreads = isLoaded && threads.length > 0;
  const offlineBanner = (
    <OfflineBanner message="New comments arrive when you're back online." />
  );

  return (
    <Screen
      title="Feedback"
      isScrollable={!hasThreads}
      onBack={onBack}
      headerRight={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label="Mark all as read"
            onPress={() => markRead(threads)}
          />
        )
      }
    >
      {!hasThreads && offlineBanner}
      {!isLoaded && <LoadingView label="Getting your feedback" />}
      {isLoaded && threads.length === 0 && (
        <StatusView
          icon={Inbox}
          title="No feedback yet"
          message="Comments on your troupe's scripts gather here. To leave one, tap a line in a shared script, then Comment."
        >
          {troupes.length === 0 && (
            <Button label="Create or join a troupe" onPress={onOpenTroupes} />
          )}
        </StatusView>
      )}
      {hasThreads && (
        <FlashList
          data={threads}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={offlineBanner}
          renderItem={({ item: thread }) => (
            <ThreadCard
              thread={thread}
              onOpenThread={() => setOpenThread(thread)}
              onOpenLine={() => {
                markRead([thread]);
                onOpenLine(thread.scriptId, thread.lineId);
              }}
            />
          )}
        />
      )}
      {openThread && (
        <ThreadSheet target={openThread} onClose={() => setOpenThread(null)}>
          <ThreadLine target={openThread} />
        </ThreadSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
});
