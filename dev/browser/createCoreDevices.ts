import type {
  Connectivity,
  CoreDevices,
  WakeLock,
} from '../../src/device/coreDevices';
import { systemClock } from '../../src/device/systemClock';
import {
  EmulatedAppleButton,
  emulatedAppleSignIn,
} from './emulatedAppleSignIn';
import { createIndexedDbStorage } from './indexedDbStorage';

const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(), controller);
    window.addEventListener('offline', () => listener(), controller);
    return () => controller.abort();
  },
};

const wakeLock: WakeLock = {
  acquire() {
    // A hidden or headless page is refused the lock.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => void request.then(sentinel => sentinel?.release());
  },
};

export function createCoreDevices(): CoreDevices {
  return {
    storage: createIndexedDbStorage(),
    connectivity,
    clock: systemClock,
    wakeLock,
    appleSignIn: emulatedAppleSignIn,
    AppleSignInButton: EmulatedAppleButton,
    createId: () => crypto.randomUUID(),
    async openSystemSettings() {
      // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
      window.alert(
        'In the browser, allow access from the icon beside the address.',
      );
    },
  };
}
