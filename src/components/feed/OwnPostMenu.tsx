import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { deletePost, sharePost, updatePost } from '../../services/feed/posts';
import { captionSchema, type Post } from '../../types/post';
import {
  Button,
  ConfirmSheet,
  ErrorBanner,
  PromptSheet,
  Row,
  RowGroup,
  Sheet,
} from '../ui';
import {
  ConfidentialityReminder,
  VISIBILITY_OPTIONS,
  VisibilityPicker,
} from './VisibilityPicker';

interface PostSheetProps {
  post: Post;
  onClose(): void;
}

function VisibilitySheet({ post, onClose }: PostSheetProps): ReactElement {
  const session = useSession();
  const [visibility, setVisibility] = useState(post.visibility);
  const saving = useAction(() =>
    updatePost(session, post.id, { visibility }).then(onClose),
  );
  return (
    <Sheet
      title="Visibility"
      onClose={onClose}
      footer={
        <Button label="Save" isBusy={saving.isPending} onPress={saving.run} />
      }
    >
      {post.kind === 'clip' && <ConfidentialityReminder />}
      <VisibilityPicker value={visibility} onChange={setVisibility} />
      <ErrorBanner message={saving.errorMessage} />
    </Sheet>
  );
}

export function OwnPostMenu({ post, onClose }: PostSheetProps): ReactElement {
  const session = useSession();
  const [step, setStep] = useState<
    'menu' | 'visibility' | 'caption' | 'delete'
  >('menu');
  const sharing = useAction(() => sharePost(session, post).then(onClose));
  const visibility = VISIBILITY_OPTIONS[post.visibility];

  switch (step) {
    case 'menu':
      return (
        <Sheet
          title="Your post"
          isPadded={false}
          onClose={onClose}
          footer={<ErrorBanner message={sharing.errorMessage} />}
        >
          <RowGroup>
            <Row
              icon={visibility.icon}
              title="Visibility"
              subtitle={visibility.label}
              hasChevron
              onPress={() => setStep('visibility')}
            />
            <Row
              icon={Pencil}
              title="Edit caption"
              onPress={() => setStep('caption')}
            />
            <Row
              icon={Share}
              title={`Share or save the ${post.kind}`}
              isDisabled={sharing.isPending}
              onPress={sharing.run}
            />
            <Row
              icon={Trash}
              title="Delete post"
              isDestructive
              onPress={() => setStep('delete')}
            />
          </RowGroup>
        </Sheet>
      );
    case 'visibility':
      return <VisibilitySheet post={post} onClose={onClose} />;
    case 'caption':
      return (
        <PromptSheet
          title="Edit caption"
          label="Caption"
          initialValue={post.caption}
          schema={captionSchema}
          isMultiline
          onSubmit={caption => updatePost(session, post.id, { caption })}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this post?"
          message={`The post and its ${post.kind} are deleted for everyone. The original stays in your ${post.kind === 'clip' ? 'takes or gallery' : 'gallery'}.`}
          confirmLabel="Delete"
          onConfirm={() => deletePost(session, post)}
          onClose={onClose}
        />
      );
  }
}
