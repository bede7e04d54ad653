import firebaseConfig from '../test/firebase.json';

export const PROJECT_ID = 'demo-cuelight';
export const HOST = '127.0.0.1';

declare global {
  /** Set by the preview's page, because Metro caches the variables that it inlines. */
  var previewPortOffset: number | undefined;
}

/** Added to every port, so that several stacks can run on one machine. */
export const portOffset =
  globalThis.previewPortOffset ??
  Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
const { emulators } = firebaseConfig;

export const ports = {
  preview: 8090 + portOffset,
  mediaHost: 8091 + portOffset,
  metro: 8081 + portOffset,
  auth: emulators.auth.port + portOffset,
  firestore: emulators.firestore.port + portOffset,
  firestoreGrpcProxy: 8092 + portOffset,
  firestoreWebsocket: emulators.firestore.websocketPort + portOffset,
  functions: emulators.functions.port + portOffset,
  functionsInspector: 9239 + portOffset,
  hub: emulators.hub.port + portOffset,
  logging: emulators.logging.port + portOffset,
  eventarc: emulators.eventarc.port + portOffset,
  tasks: emulators.tasks.port + portOffset,
};

export const PREVIEW_URL = `http://${HOST}:${ports.preview}`;

/** Points the Admin SDK at the emulators, and keeps it from probing for Google Cloud. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
