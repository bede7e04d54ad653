import { deleteApp } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import type { Devices } from '../../src/device/Devices';
import {
  accountModule,
  ensureAccount,
} from '../../src/services/account/accountRecords';
import { FirebaseBackend } from '../../src/services/backend/FirebaseBackend';
import type { FirebaseClient } from '../../src/services/backend/firebaseClient';
import { scriptsModule } from '../../src/services/scripts/scriptsModule';
import { openSession } from '../../src/services/session/openSession';
import type {
  Session,
  SessionModule,
} from '../../src/services/session/Session';
import { createEmulatorClient } from '../emulators';
import { ports } from '../ports';
import { createMemoryDevices } from './memoryDevices';

export interface Login {
  displayName: string;
  email: string;
  password: string;
}

export interface HeadlessSession extends Session {
  firebase: FirebaseClient;
  dispose(): Promise<void>;
}

export interface HeadlessOptions {
  isNewAccount?: boolean;
  devices?: Partial<Devices>;
  extraModules?: readonly SessionModule[];
}

/** Resolves when the outbox has no pending operation, and rejects if one was refused. */
export function waitForEmptyOutbox({
  outbox,
}: Pick<Session, 'outbox'>): Promise<void> {
  return new Promise((resolve, reject) => {
    const settleIfDrained = (): void => {
      const operations = outbox.operations.getState();
      if (operations.some(({ refusal }) => refusal === null)) {
        return;
      }
      unsubscribe();
      const [refused] = operations;
      if (refused) {
        reject(
          new Error(
            `Operation "${refused.summary}" was refused: ${refused.refusal}`,
          ),
        );
      } else {
        resolve();
      }
    };
    const unsubscribe = outbox.operations.subscribe(settleIfDrained);
    settleIfDrained();
  });
}

/** Runs the app's own storage and sync in Node, against the emulators. */
export async function openHeadlessSession(
  { displayName, email, password }: Login,
  {
    isNewAccount = false,
    devices: overrides,
    extraModules = [],
  }: HeadlessOptions = {},
): Promise<HeadlessSession> {
  const firebase = createEmulatorClient(inMemoryPersistence, {
    appName: randomUUID(),
    firestorePort: ports.firestoreGrpcProxy,
  });
  const authenticate = isNewAccount
    ? createUserWithEmailAndPassword
    : signInWithEmailAndPassword;
  const userId = (await authenticate(firebase.auth, email, password)).user.uid;
  const devices = createMemoryDevices(overrides);
  const session = await openSession({
    userId,
    devices,
    backend: new FirebaseBackend(firebase, userId, devices.connectivity),
    modules: [accountModule, scriptsModule, ...extraModules],
  });
  if (isNewAccount) {
    await ensureAccount(session, displayName);
    await waitForEmptyOutbox(session);
  }
  return Object.assign(session, {
    firebase,
    async dispose() {
      session.close();
      await deleteApp(firebase.auth.app);
    },
  });
}
