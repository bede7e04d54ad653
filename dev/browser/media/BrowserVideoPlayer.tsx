import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/device/mediaDevices';
import { VIDEO_STYLE } from './videoStyle';

const PROGRESS_INTERVAL_MS = 50;

export function BrowserVideoPlayer({
  ref,
  uri,
  isPaused,
  resizeMode = 'contain',
  ...props
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) {
        videoRef.current.currentTime = positionMs / 1000;
      }
    },
  }));

  const reportProgress = useEffectEvent((video: HTMLVideoElement) => {
    if (!video.paused) {
      props.onProgress?.(1000 * video.currentTime);
    }
  });
  useEffect(() => {
    const video = videoRef.current;
    if (!video || isPaused) {
      return undefined;
    }
    // pause() rejects a pending play(); a real failure fires the error event.
    video.play().catch(() => undefined);
    const timer = setInterval(
      () => reportProgress(video),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [uri, isPaused]);

  return (
    <View style={props.style}>
      <video
        ref={videoRef}
        src={uri}
        aria-label={props.accessibilityLabel}
        loop={props.isLooping}
        muted={props.isMuted}
        controls={props.hasControls}
        playsInline
        preload="auto"
        style={{ ...VIDEO_STYLE, objectFit: resizeMode }}
        onLoadedMetadata={({ currentTarget: video }) =>
          props.onLoad?.({
            durationMs: 1000 * video.duration,
            width: video.videoWidth,
            height: video.videoHeight,
          })
        }
        onEnded={() => props.onEnd?.()}
        onError={() => props.onError?.()}
      />
    </View>
  );
}
