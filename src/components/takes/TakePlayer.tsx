import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import type { TakePlayback } from '../../hooks/tape/useTakePlayback';
import { useDevices } from '../../hooks/useServices';
import { formatTakeName } from '../../services/tape/takes';
import { usePalette } from '../../theme/appearance';
import { darkPalette } from '../../theme/palettes';
import { corner, space } from '../../theme/tokens';
import type { Take } from '../../types/take';
import { AppText, Button } from '../ui';

export function TakePlayer({
  take,
  playback,
}: {
  take: Take;
  playback: TakePlayback;
}): ReactElement {
  const palette = usePalette();
  const { VideoPlayer } = useDevices();
  const { uri, errorMessage, retry } = useMediaUri(take.mediaKey);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const name = formatTakeName(take);

  if (errorMessage !== null || hasPlaybackFailed) {
    return (
      <View style={styles.centered}>
        <AppText tone="quiet" isCentered style={styles.message}>
          {errorMessage ?? "This take didn't play."}
        </AppText>
        <Button
          variant="link"
          label="Try again"
          onPress={() => {
            setHasPlaybackFailed(false);
            retry();
          }}
        />
      </View>
    );
  }
  if (uri === null) {
    return (
      <View style={styles.centered}>
        <ActivityIndicator
          aria-label={`Opening ${name}`}
          color={palette.quiet}
        />
      </View>
    );
  }
  return (
    <View style={styles.centered}>
      <VideoPlayer
        ref={playback.playerRef}
        uri={uri}
        accessibilityLabel={name}
        isPaused={!playback.isPlaying}
        onLoad={() => playback.showFrame(playback.positionMs.get())}
        onProgress={playback.reportProgress}
        onEnd={() => playback.reportProgress(take.durationMs)}
        onError={() => setHasPlaybackFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={playback.isPlaying ? 'Pause' : `Play ${name}`}
        onPress={playback.toggle}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        {!playback.isPlaying && (
          <View style={styles.playDisc}>
            <Play size={26} color={darkPalette.text} fill={darkPalette.text} />
          </View>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { paddingHorizontal: space.lg },
  playDisc: {
    padding: space.lg,
    borderRadius: corner.pill,
    backgroundColor: darkPalette.scrim,
  },
});
