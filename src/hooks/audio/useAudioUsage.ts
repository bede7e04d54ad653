import { useEffect } from 'react';
import type { AudioUsage } from '../../device/speechDevices';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useDevices } from '../useServices';

/** Holds an audio usage while the screen has focus. */
export function useAudioUsage(usage: AudioUsage): void {
  const { audioMode } = useDevices();
  const isFocused = useIsScreenFocused();
  useEffect(
    () => (isFocused ? audioMode.acquire(usage) : undefined),
    [audioMode, usage, isFocused],
  );
}
