import { zodResolver } from '@hookform/resolvers/zod';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { SourcePicker } from '../components/feed/SourcePicker';
import { SourcePreview } from '../components/feed/SourcePreview';
import {
  ConfidentialityReminder,
  VisibilityPicker,
} from '../components/feed/VisibilityPicker';
import {
  Button,
  ErrorBanner,
  FormField,
  IconButton,
  LeaveGuard,
  OfflineBanner,
  ProgressBar,
  Screen,
} from '../components/ui';
import {
  usePostComposer,
  type PostDetails,
} from '../hooks/feed/usePostComposer';
import { captionSchema, visibilitySchema } from '../types/post';

const detailsSchema = z.object({
  caption: captionSchema,
  visibility: visibilitySchema,
});

const SUBMIT_LABELS = {
  private: 'Post privately',
  contacts: 'Post to contacts',
  public: 'Post publicly',
};

interface NewPostScreenProps {
  takeId?: string;
  onBack(): void;
  onPosted(postId: string): void;
}

export function NewPostScreen({
  takeId,
  onBack,
  onPosted,
}: NewPostScreenProps): ReactElement {
  const composer = usePostComposer(takeId, onPosted);
  const { source, submission } = composer;
  const { control, formState, handleSubmit } = useForm<PostDetails>({
    resolver: zodResolver(detailsSchema),
    defaultValues: { caption: '', visibility: 'private' },
  });
  const visibility = useController({ control, name: 'visibility' }).field;
  // iOS does not scroll a multiline field out from under the keyboard.
  const [wasCaptionFocused, setWasCaptionFocused] = useState(false);
  const hasCaption = formState.dirtyFields.caption === true;

  return (
    <Screen
      title="New post"
      onBack={onBack}
      isScrollable={source !== null}
      keepsEndVisible={wasCaptionFocused}
      headerRight={
        source && (
          <IconButton
            icon={Images}
            label="Choose something else"
            isDisabled={submission.isPending}
            onPress={composer.clearSource}
          />
        )
      }
      footer={
        source && (
          <>
            <ErrorBanner message={submission.errorMessage} />
            {submission.isPending && source.kind === 'clip' && (
              <ProgressBar
                label="Preparing your clip"
                fraction={composer.renderFraction}
              />
            )}
            <Button
              label={
                submission.isPending
                  ? `Preparing your ${source.kind}`
                  : SUBMIT_LABELS[visibility.value]
              }
              isBusy={submission.isPending}
              onPress={() => void handleSubmit(submission.run)()}
            />
          </>
        )
      }
    >
      {source ? (
        <>
          <OfflineBanner message="Your post is saved now, and sent when you're back online." />
          {source.kind === 'clip' && <ConfidentialityReminder />}
          <SourcePreview
            source={source}
            onMeasureClip={composer.setClipAspectRatio}
          />
          {/* Hidden once submitted, since a change would no longer reach the post. */}
          {!submission.isPending && (
            <>
              <VisibilityPicker
                value={visibility.value}
                onChange={visibility.onChange}
              />
              <FormField
                control={control}
                name="caption"
                label="Caption"
                placeholder="Optional"
                multiline
                onFocus={() => setWasCaptionFocused(true)}
              />
            </>
          )}
        </>
      ) : (
        <SourcePicker selection={composer.selection} />
      )}
      <LeaveGuard
        isActive={(hasCaption || submission.isPending) && !composer.isPosted}
        title="Discard this post?"
        message="It hasn't been posted, and its caption isn't saved."
      />
    </Screen>
  );
}
