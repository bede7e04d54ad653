import sumBy from 'lodash/sumBy';
import type { VideoClip } from '../tapeDevices';

export const THUMBNAIL_HEIGHT = 120;

export function getTotalSeconds(clips: readonly VideoClip[]): number {
  return sumBy(clips, ({ startMs, endMs }) => endMs - startMs) / 1000;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('signal was aborted');
  }
}
