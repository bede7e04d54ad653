import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUploadState } from '../../hooks/media/useUploadState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { retryPostUpload } from '../../services/feed/posts';
import { canShareMedia } from '../../services/media/mediaStores';
import { space } from '../../theme/tokens';
import type { Post } from '../../types/post';
import { AppText, Banner, Chip, ProgressBar } from '../ui';

/** For the user's own post, until its file is uploaded. */
export function UploadStatus({ post }: { post: Post }): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const upload = useUploadState(post.mediaKey);
  const retryAction = {
    label: 'Retry upload',
    onPress: () => void retryPostUpload(session, post).catch(showError),
  };

  if (!canShareMedia(session)) {
    return (
      <AppText variant="caption" tone="quiet">
        Kept only on the phone that posted it.
      </AppText>
    );
  }
  if (upload?.status === 'uploading') {
    return (
      <>
        <AppText variant="caption" tone="quiet">
          Uploading · {Math.round(100 * upload.fraction)}%
        </AppText>
        <ProgressBar label="Upload" fraction={upload.fraction} />
      </>
    );
  }
  if (upload?.status === 'waiting') {
    return (
      <View style={styles.waiting}>
        <AppText variant="caption" tone="quiet">
          {isOnline ? 'Waiting to upload' : "Uploads when you're back online"}
        </AppText>
        {isOnline && <Chip {...retryAction} />}
      </View>
    );
  }
  return (
    <Banner
      title="Not uploaded"
      message={
        upload?.message ??
        'Only you can see it until it uploads from the phone that posted it.'
      }
      action={retryAction}
    />
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
