import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../mediaDevices';

const PROGRESS_INTERVAL_MS = 50;
const SEEK_TOLERANCE_MS = 0;

export function VideoPlayer({
  ref,
  uri,
  accessibilityLabel,
  isPaused,
  isLooping = false,
  isMuted = false,
  hasControls = false,
  resizeMode = 'contain',
  style,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(ref, () => ({
    seekTo: positionMs =>
      videoRef.current?.seek(positionMs / 1000, SEEK_TOLERANCE_MS),
  }));
  return (
    <Video
      ref={videoRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      paused={isPaused}
      repeat={isLooping}
      muted={isMuted}
      controls={hasControls}
      resizeMode={resizeMode}
      style={style}
      // Otherwise a player on a covered screen keeps resetting iOS to playback-only, which disables recording.
      disableAudioSessionManagement
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={({ duration, naturalSize: { width, height } }) =>
        onLoad?.({ durationMs: 1000 * duration, width, height })
      }
      onProgress={
        onProgress && (({ currentTime }) => onProgress(1000 * currentTime))
      }
      onEnd={isLooping ? undefined : onEnd}
      onError={() => onError?.()}
    />
  );
}
