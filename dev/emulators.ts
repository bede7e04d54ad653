import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../src/services/backend/firebaseClient';
import { HOST, PROJECT_ID, ports } from './ports';

interface EmulatorClientOptions {
  appName?: string;
  firestorePort?: number;
}

export function createEmulatorClient(
  persistence: Persistence,
  { appName, firestorePort = ports.firestore }: EmulatorClientOptions = {},
): FirebaseClient {
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(client.auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, HOST, firestorePort);
  connectRestEmulator(client.restFirestore, HOST, ports.firestore);
  connectFunctionsEmulator(client.functions, HOST, ports.functions);
  return client;
}
