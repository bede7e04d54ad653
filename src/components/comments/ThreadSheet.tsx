import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useThreadsByLineId } from '../../hooks/troupes/useCommentThreads';
import { useTroupe } from '../../hooks/troupes/useTroupes';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { CommentTarget } from '../../services/troupes/comments';
import {
  markThreadsRead,
  type CommentThread,
} from '../../services/troupes/commentThreads';
import { space } from '../../theme/tokens';
import type { Comment } from '../../types/comment';
import { AppText, ConfirmSheet, IconButton, OfflineBanner, Sheet } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentMenu } from './CommentMenu';
import { CommentView } from './CommentView';

interface ThreadSheetProps {
  target: CommentTarget;
  /** The line that the thread is about. */
  children: ReactNode;
  onClose(): void;
}

function useMarkAsRead(thread: CommentThread | undefined): void {
  const session = useSession();
  const { showError } = useToast();
  const markAsRead = useEffectEvent(() => {
    if (thread?.unreadComments.length) {
      markThreadsRead(session, [thread]).catch(showError);
    }
  });
  const latestUnreadId = thread?.unreadComments.at(-1)?.id;
  useEffect(() => markAsRead(), [latestUnreadId]);
}

export function ThreadSheet({
  target,
  children,
  onClose,
}: ThreadSheetProps): ReactElement {
  const thread = useThreadsByLineId(target.scriptId).get(target.lineId);
  const troupe = useTroupe(target.troupeId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useMarkAsRead(thread);

  if (menuComment) {
    return (
      <CommentMenu comment={menuComment} onClose={() => setMenuComment(null)} />
    );
  }
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard what you typed?"
        message="Your comment hasn't been sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  const scrollToLatest = (): void =>
    scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <Sheet
      title="Comments"
      isScrollable={false}
      onClose={
        draft.trim() === '' ? onClose : () => setIsConfirmingDiscard(true)
      }
      footer={
        <CommentComposer
          target={target}
          draft={draft}
          onChangeDraft={setDraft}
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={scrollToLatest}
        onContentSizeChange={scrollToLatest}
      >
        {children}
        {thread?.comments.map(comment => (
          <CommentView
            key={comment.id}
            comment={comment}
            trailing={
              <IconButton
                icon={Ellipsis}
                label="Comment options"
                tone="quiet"
                onPress={() => setMenuComment(comment)}
              />
            }
          />
        ))}
        {!thread && (
          <AppText tone="quiet" isCentered>
            No comments on this line yet. What you write goes to{' '}
            {troupe?.name ?? 'the troupe'}.
          </AppText>
        )}
        <OfflineBanner message="Your comments are sent when you're back online." />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, gap: space.lg },
});
