import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getRestFirestore,
  type Firestore as RestFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  /** Reads single documents without waiting for the listeners' stream to reconnect. */
  restFirestore: RestFirestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    restFirestore: getRestFirestore(app),
    functions: getFunctions(app),
  };
}
