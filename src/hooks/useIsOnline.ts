import { useSyncExternalStore } from 'react';
import { useDevices } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useDevices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
