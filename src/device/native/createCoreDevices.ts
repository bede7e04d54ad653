import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import type { CoreDevices, WakeLock } from '../coreDevices';
import { systemClock } from '../systemClock';
import { appleSignIn } from './appleSignIn';
import { AppleSignInButton } from './AppleSignInButton';
import { asyncStorage } from './asyncStorage';
import { createNetInfoConnectivity } from './netInfoConnectivity';

const wakeLock: WakeLock = {
  acquire() {
    const tag = randomUUID();
    // Both calls reject on Android once the activity is gone, and its window flag with it.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};

export function createCoreDevices(): CoreDevices {
  return {
    storage: asyncStorage,
    connectivity: createNetInfoConnectivity(),
    clock: systemClock,
    wakeLock,
    appleSignIn,
    AppleSignInButton,
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
  };
}
