import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { CallEngine } from '../../services/calls/CallEngine';
import { useToast } from '../useToast';

interface CameraAccess {
  hasCameraPermission: boolean;
  onOpenSettings(): void;
}

/** Returns the camera button's handler, and says why whenever the camera cannot come on. */
export function useCameraToggle(
  engine: CallEngine,
  { hasCameraPermission, onOpenSettings }: CameraAccess,
): () => void {
  const { showToast } = useToast();
  const { cameraMessage, isCameraRequested } = useStore(engine.state);
  const showDenial = (): void =>
    showToast("You're on sound only. Allow the camera to be seen.", {
      label: 'Settings',
      onPress: onOpenSettings,
    });
  const handleDenial = useEffectEvent(showDenial);

  useEffect(() => {
    if (!hasCameraPermission) {
      handleDenial();
    }
  }, [hasCameraPermission]);
  useEffect(() => {
    if (cameraMessage !== null) {
      showToast(cameraMessage, {
        label: 'Try again',
        onPress: () => engine.setCameraOn(true),
      });
    }
  }, [engine, cameraMessage, showToast]);

  return hasCameraPermission
    ? () => engine.setCameraOn(!isCameraRequested)
    : showDenial;
}
