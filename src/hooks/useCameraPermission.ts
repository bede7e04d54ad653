import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevices } from './useServices';

/** Prompts on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { cameraPermission } = useDevices();
  const [status, setStatus] = useState<'pending' | 'granted' | 'denied'>(
    'pending',
  );

  useEffect(() => {
    const applyResult = (result: Promise<boolean>): void =>
      void result.then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    applyResult(cameraPermission.request());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        applyResult(cameraPermission.isGranted());
      }
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return status;
}
