import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import type { CapturePermissions } from '../device/tapeDevices';
import { useDevices } from './useServices';

interface PermissionSource<Status> {
  requestStatus(): Promise<Status>;
  /** Never prompts. */
  getStatus(): Promise<Status>;
  /** The status if `requestStatus` rejects. */
  deniedStatus: Status;
}

/** Prompts on mount, and checks again on return from the system settings. Null until the user has answered. */
function usePermission<Status>({
  requestStatus,
  getStatus,
  deniedStatus,
}: PermissionSource<Status>): Status | null {
  const [status, setStatus] = useState<Status | null>(null);
  const showPrompt = useEffectEvent(() =>
    requestStatus().then(setStatus, () => setStatus(deniedStatus)),
  );
  const refreshStatus = useEffectEvent(() =>
    getStatus().then(setStatus, () => undefined),
  );
  useEffect(() => {
    const prompt = showPrompt();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        // A system prompt also changes the app's state, so the check waits for its answer.
        void prompt.then(() => refreshStatus());
      }
    });
    return () => subscription.remove();
  }, []);
  return status;
}

export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { cameraPermission } = useDevices();
  const isGranted = usePermission({
    requestStatus: () => cameraPermission.request(),
    getStatus: () => cameraPermission.isGranted(),
    deniedStatus: false,
  });
  if (isGranted === null) {
    return 'pending';
  }
  return isGranted ? 'granted' : 'denied';
}

/** The camera and the microphone. Null until the user has answered. */
export function useCapturePermissions(): CapturePermissions | null {
  const { videoCamera } = useDevices();
  return usePermission({
    requestStatus: () => videoCamera.requestPermissions(),
    getStatus: () => videoCamera.getPermissions(),
    deniedStatus: { hasCamera: false, hasMicrophone: false },
  });
}
