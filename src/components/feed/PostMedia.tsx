import clamp from 'lodash/clamp';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { ClipPlayback } from '../../hooks/feed/useClipPlayback';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import type { Post } from '../../types/post';
import { AppText, Chip } from '../ui';
import { ClipView } from './ClipView';

// Media outside this range is letterboxed, so that a post fits on a small phone.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface PostMediaProps {
  post: Post;
  authorName: string;
  playback: ClipPlayback;
}

export function PostMedia({
  post,
  authorName,
  playback,
}: PostMediaProps): ReactElement {
  const palette = usePalette();
  const media = useMediaUri(post.mediaKey);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadFailed(true), []);

  const renderContent = (): ReactElement => {
    if (hasLoadFailed || media.errorMessage !== null) {
      return (
        <View style={styles.failure}>
          <AppText variant="caption" isCentered>
            {media.errorMessage ?? `Couldn't load this ${post.kind}.`}
          </AppText>
          <Chip
            label="Try again"
            accessibilityLabel={`Try again to load the ${post.kind}`}
            onPress={() => {
              setHasLoadFailed(false);
              media.retry();
            }}
          />
        </View>
      );
    }
    if (media.uri === null) {
      return (
        <ActivityIndicator
          aria-label={`Loading the ${post.kind}`}
          color={palette.quiet}
        />
      );
    }
    return post.kind === 'photo' ? (
      <Image
        accessible
        role="img"
        aria-label={`Photo by ${authorName}`}
        source={{ uri: media.uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onError={handleLoadError}
      />
    ) : (
      <ClipView
        uri={media.uri}
        label={`Clip by ${authorName}`}
        isPlaying={playback.playingPostId === post.id}
        isMuted={playback.isMuted}
        onTogglePlaying={() => playback.togglePlaying(post.id)}
        onToggleMuted={playback.toggleMuted}
        onError={handleLoadError}
      />
    );
  };

  const aspectRatio = clamp(
    post.aspectRatio,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  return (
    <View
      style={[styles.frame, { aspectRatio, backgroundColor: palette.field }]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', justifyContent: 'center' },
  failure: { alignItems: 'center', paddingHorizontal: space.lg },
});
