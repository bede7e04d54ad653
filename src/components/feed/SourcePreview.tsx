import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PostSource } from '../../services/feed/createPost';
import { usePalette } from '../../theme/appearance';
import { corner } from '../../theme/tokens';
import { ClipView } from './ClipView';

interface SourcePreviewProps {
  source: PostSource;
  onMeasureClip(aspectRatio: number): void;
}

export function SourcePreview({
  source,
  onMeasureClip,
}: SourcePreviewProps): ReactElement {
  const palette = usePalette();
  const [isPlaying, setIsPlaying] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  return (
    <View style={[styles.frame, { backgroundColor: palette.field }]}>
      {source.kind === 'photo' ? (
        <Image
          accessible
          role="img"
          aria-label="Your photo"
          source={{ uri: source.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ClipView
          uri={source.uri}
          label="Your clip"
          range={source}
          isPlaying={isPlaying}
          isMuted={isMuted}
          onTogglePlaying={() => setIsPlaying(!isPlaying)}
          onToggleMuted={() => setIsMuted(!isMuted)}
          onMeasure={onMeasureClip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: corner.md,
    overflow: 'hidden',
  },
});
