import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { findLinkedCode } from '../../types/inviteCode';
import type { PendingInvite, TroupeDevices } from '../troupeDevices';
import { QrScanner } from './QrScanner';

export function createTroupeDevices(): TroupeDevices {
  const pendingInvite = createStore<PendingInvite | null>(() => null);
  const handleUrl = (url: string | null | undefined): void => {
    const code = findLinkedCode(url ?? '');
    if (code !== undefined) {
      pendingInvite.setState({ code, receivedAt: Date.now() });
    }
  };
  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));

  return {
    cameraPermission: {
      isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
      request: async () =>
        (await Camera.requestCameraPermissionsAsync()).granted,
    },
    QrScanner,
    pendingInvite,
  };
}
