import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../constants/format';
import type { VideoPlayerHandle } from '../../device/mediaDevices';
import { useAudioUsage } from '../../hooks/audio/useAudioUsage';
import { useDevices } from '../../hooks/useServices';
import { darkPalette } from '../../theme/palettes';
import { corner, space } from '../../theme/tokens';
import { AppText, Touchable } from '../ui';

/** A player can report a position just before the one that it was sent to. */
const SEEK_TOLERANCE_MS = 100;

interface ClipViewProps {
  uri: string;
  label: string;
  /** Loops only this part of the file. */
  range?: { startMs: number; endMs: number };
  isPlaying: boolean;
  isMuted: boolean;
  onTogglePlaying(): void;
  onToggleMuted(): void;
  onMeasure?(aspectRatio: number): void;
  onError?(): void;
}

/** Mounted only while a clip is audible, so a muted feed does not interrupt music. */
function PlaybackAudioUsage(): null {
  useAudioUsage('playback');
  return null;
}

/** A looping clip with its controls. It fills its parent. */
export function ClipView({
  uri,
  label,
  range,
  isPlaying,
  isMuted,
  ...callbacks
}: ClipViewProps): ReactElement {
  const { VideoPlayer } = useDevices();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [durationMs, setDurationMs] = useState(0);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const { startMs, endMs } = range ?? { startMs: 0, endMs: durationMs };
  const SoundIcon = isMuted ? VolumeX : Volume2;

  return (
    <>
      {isPlaying && !isMuted && <PlaybackAudioUsage />}
      <VideoPlayer
        ref={playerRef}
        uri={uri}
        accessibilityLabel={label}
        isPaused={!isPlaying}
        isMuted={isMuted}
        isLooping
        style={StyleSheet.absoluteFill}
        onError={callbacks.onError}
        onLoad={video => {
          setDurationMs(video.durationMs);
          playerRef.current?.seekTo(startMs);
          if (video.width > 0 && video.height > 0) {
            callbacks.onMeasure?.(video.width / video.height);
          }
        }}
        onProgress={positionMs => {
          if (
            range &&
            (positionMs > endMs || positionMs < startMs - SEEK_TOLERANCE_MS)
          ) {
            playerRef.current?.seekTo(startMs);
          } else {
            setElapsedSeconds(Math.trunc((positionMs - startMs) / 1000));
          }
        }}
      />
      <Touchable
        aria-label={isPlaying ? 'Pause clip' : 'Play clip'}
        onPress={callbacks.onTogglePlaying}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        {!isPlaying && (
          <View style={[styles.badge, styles.playBadge]}>
            <Play size={24} color={darkPalette.text} fill={darkPalette.text} />
          </View>
        )}
        {endMs > 0 && (
          <View style={[styles.badge, styles.timeBadge]}>
            <AppText variant="micro" style={styles.time}>
              {formatDuration((endMs - startMs) / 1000 - elapsedSeconds)}
            </AppText>
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={isMuted ? 'Turn sound on' : 'Turn sound off'}
        onPress={callbacks.onToggleMuted}
        style={[styles.centered, styles.soundButton]}
      >
        <View style={styles.badge}>
          <SoundIcon size={16} color={darkPalette.text} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    padding: space.sm,
    borderRadius: corner.pill,
    backgroundColor: darkPalette.scrim,
  },
  playBadge: { padding: space.lg },
  timeBadge: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    paddingVertical: space.xs,
  },
  time: { color: darkPalette.text, fontVariant: ['tabular-nums'] },
  soundButton: { position: 'absolute', right: space.xs, bottom: space.xs },
});
