import { useEffect } from 'react';
import { useDevices } from './useServices';

export function useWakeLock(isActive: boolean = true): void {
  const { wakeLock } = useDevices();
  useEffect(
    () => (isActive ? wakeLock.acquire() : undefined),
    [wakeLock, isActive],
  );
}
