import { createStore } from 'zustand/vanilla';
import type {
  CameraPermission,
  PendingInvite,
  TroupeDevices,
} from '../../src/device/troupeDevices';
import { findLinkedCode } from '../../src/types/inviteCode';
import { isPermissionGranted, requestMediaAccess } from './media/mediaAccess';
import { BrowserQrScanner } from './troupes/BrowserQrScanner';

const cameraPermission: CameraPermission = {
  isGranted: () => isPermissionGranted('camera'),
  request: () => requestMediaAccess({ video: true }),
};

/** The preview opens an invite link from its URL fragment: /#cuelight://join/CODE */
export function createTroupeDevices(): TroupeDevices {
  const pendingInvite = createStore<PendingInvite | null>(() => null);
  const consumeFragment = (): void => {
    const { hash, pathname, search } = window.location;
    const code = findLinkedCode(hash);
    if (code !== undefined) {
      window.history.replaceState(null, '', pathname + search);
      pendingInvite.setState({ code, receivedAt: Date.now() });
    }
  };
  consumeFragment();
  window.addEventListener('hashchange', consumeFragment);
  return { cameraPermission, QrScanner: BrowserQrScanner, pendingInvite };
}
