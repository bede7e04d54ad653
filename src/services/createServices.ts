import type { Devices } from '../device/Devices';
import { AccountEraser } from './account/AccountEraser';
import { AuthService } from './account/AuthService';
import { checkAccountDeletion } from './account/checkAccountDeletion';
import { FirebaseBackend } from './backend/FirebaseBackend';
import type { FirebaseClient } from './backend/firebaseClient';
import { SessionManager } from './session/SessionManager';
import { sessionModules } from './session/sessionModules';
import {
  displaySettingsDefinition,
  type DisplaySettings,
} from './settings/displaySettings';
import { JsonStorage } from './storage/JsonStorage';
import { StoredValue } from './storage/StoredValue';

/** What an entry point hands to App. */
export interface Services {
  devices: Devices;
  firebase: FirebaseClient;
  auth: AuthService;
  accountEraser: AccountEraser;
  sessions: SessionManager;
  displaySettings: StoredValue<DisplaySettings>;
}

export function createServices(
  firebase: FirebaseClient,
  devices: Devices,
): Services {
  const deviceStorage = new JsonStorage(devices.storage, 'cuelight/device/');
  const auth = new AuthService(firebase.auth, devices.appleSignIn);
  const accountEraser = new AccountEraser(
    auth,
    devices,
    deviceStorage,
    userId => checkAccountDeletion(firebase.functions, userId),
  );
  const sessions = new SessionManager({
    auth,
    devices,
    deviceStorage,
    modules: [...sessionModules, accountEraser.sessionModule],
    createBackend: userId =>
      new FirebaseBackend(firebase, userId, devices.connectivity),
  });
  accountEraser.watchSignedOutAccounts(sessions);
  return {
    devices,
    firebase,
    auth,
    accountEraser,
    sessions,
    displaySettings: new StoredValue(deviceStorage, displaySettingsDefinition),
  };
}
