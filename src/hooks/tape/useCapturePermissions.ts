import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CapturePermissions } from '../../device/tapeDevices';
import { useDevices } from '../useServices';

const NO_PERMISSIONS = { hasCamera: false, hasMicrophone: false };

/** Prompts on mount, and checks again on return from Settings. Null until the user has answered. */
export function useCapturePermissions(): CapturePermissions | null {
  const { videoCamera } = useDevices();
  const [permissions, setPermissions] = useState<CapturePermissions | null>(
    null,
  );
  useEffect(() => {
    const prompt = videoCamera
      .requestPermissions()
      .then(setPermissions, () => setPermissions(NO_PERMISSIONS));
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        // A system prompt also changes the app's state, so the check waits for its answer.
        prompt
          .then(() => videoCamera.getPermissions())
          .then(setPermissions, () => undefined);
      }
    });
    return () => subscription.remove();
  }, [videoCamera]);
  return permissions;
}
