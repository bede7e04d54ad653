import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useServices';
import { deleteComment } from '../../services/troupes/comments';
import type { Comment } from '../../types/comment';
import { SafetyMenu } from '../safety/SafetyMenu';
import { ConfirmSheet, Row, RowGroup, Sheet } from '../ui';

interface CommentMenuProps {
  comment: Comment;
  /** Returns to the thread. */
  onClose(): void;
}

function OwnCommentMenu({ comment, onClose }: CommentMenuProps): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return isConfirming ? (
    <ConfirmSheet
      title="Delete your comment?"
      message="It disappears for everyone in the troupe."
      confirmLabel="Delete"
      onConfirm={() => deleteComment(session, comment)}
      onClose={onClose}
    />
  ) : (
    <Sheet title="Your comment" isPadded={false} onClose={onClose}>
      <RowGroup>
        <Row
          icon={Trash}
          title="Delete comment"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Replaces the thread's sheet while it is open. */
export function CommentMenu({
  comment,
  onClose,
}: CommentMenuProps): ReactElement {
  const { userId } = useSession();
  return comment.authorId === userId ? (
    <OwnCommentMenu comment={comment} onClose={onClose} />
  ) : (
    <SafetyMenu
      target={{
        kind: 'comment',
        scriptId: comment.scriptId,
        commentId: comment.id,
      }}
      authorId={comment.authorId}
      onClose={onClose}
    />
  );
}
