import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SILENT_LEVEL } from '../../device/recording/inputLevel';
import { watchInputLevel } from '../../device/recording/watchInputLevel';
import type { InputLevel } from '../../device/recordingDevices';
import { useDevices } from '../useServices';

/**
 * Meters the microphone while `isActive`. `level` is a store for LevelMeter, so
 * that the caller does not render at each reading. iOS plays no sound meanwhile.
 */
export function useInputLevel(
  isActive: boolean,
  onLevel?: (level: InputLevel) => void,
): { level: StoreApi<InputLevel>; hasFailed: boolean } {
  const { microphoneMeter, audioMode } = useDevices();
  const [level] = useState(() => createStore(() => SILENT_LEVEL));
  const [hasFailed, setHasFailed] = useState(false);
  const handleLevel = useEffectEvent((reading: InputLevel) => {
    level.setState(reading);
    onLevel?.(reading);
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const stopWatching = watchInputLevel(microphoneMeter, audioMode, {
      onLevel: reading => handleLevel(reading),
      onError: () => setHasFailed(true),
    });
    return () => {
      stopWatching();
      level.setState(SILENT_LEVEL);
      setHasFailed(false);
    };
  }, [isActive, microphoneMeter, audioMode, level]);

  return { level, hasFailed };
}
