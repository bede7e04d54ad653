import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

declare module 'firebase/auth' {
  // Exported by the package's react-native build, but missing from its types.
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

// Firebase probes its storage with a key of its own, so each key needs its own service.
function getServiceName(key: string): string {
  return `app.cuelight.auth.${key}`;
}

/** Stores Firebase's tokens in the iOS Keychain or the Android Keystore. */
export function createKeychainPersistence(): Persistence {
  return getReactNativePersistence({
    async getItem(key) {
      const entry = await getGenericPassword({ service: getServiceName(key) });
      return entry ? entry.password : null;
    },
    async setItem(key, value) {
      await setGenericPassword(key, value, {
        service: getServiceName(key),
        // Listen refreshes its token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async removeItem(key) {
      await resetGenericPassword({ service: getServiceName(key) });
    },
  });
}
