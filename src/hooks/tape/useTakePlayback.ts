import { useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { VideoPlayerHandle } from '../../device/mediaDevices';
import type { Trim } from '../../types/take';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useOnScreenHidden } from '../useOnScreenHidden';

/** Play starts again from the top when this little is left. */
const END_MARGIN_MS = 100;

export interface TakePlayback {
  playerRef: RefObject<VideoPlayerHandle | null>;
  isPlaying: boolean;
  /** A shared value, so that playback causes no render. */
  positionMs: SharedValue<number>;
  toggle(): void;
  /** Pauses on the frame at `timeMs`. */
  showFrame(timeMs: number): void;
  reportProgress(timeMs: number): void;
}

/** Plays only the trimmed part of a take. */
export function useTakePlayback({
  trimStartMs,
  trimEndMs,
}: Trim): TakePlayback {
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const positionMs = useSharedValue(trimStartMs);
  useAudioUsage('playback');
  useOnScreenHidden(() => setIsPlaying(false));

  const seekTo = (timeMs: number): void => {
    positionMs.set(timeMs);
    playerRef.current?.seekTo(timeMs);
  };
  const showFrame = (timeMs: number): void => {
    setIsPlaying(false);
    seekTo(timeMs);
  };

  return {
    playerRef,
    isPlaying,
    positionMs,
    showFrame,
    toggle() {
      const timeMs = positionMs.get();
      if (timeMs < trimStartMs || timeMs > trimEndMs - END_MARGIN_MS) {
        seekTo(trimStartMs);
      }
      setIsPlaying(!isPlaying);
    },
    reportProgress(timeMs) {
      if (isPlaying && timeMs >= trimEndMs) {
        showFrame(trimStartMs);
      } else if (isPlaying) {
        positionMs.set(timeMs);
      }
    },
  };
}
