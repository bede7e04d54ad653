import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HOST, ports } from '../../dev/ports';

/** Resolves to whether the rules allowed `request`, and rethrows any other failure. */
export function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    },
  );
}

/** Gives the test file a project of its own, reset before each test to hold only `activeUserIds`. */
export function setUpRules(activeUserIds: string[]) {
  let environment: RulesTestEnvironment;
  const databases = new Map();

  /** A `userId` of null is signed out. */
  const getDatabase = (userId: string | null) => {
    if (!databases.has(userId)) {
      const context =
        userId === null
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      const database = context.firestore();
      database.settings({
        host: `${HOST}:${ports.firestoreGrpcProxy}`,
        merge: true,
      });
      databases.set(userId, database);
    }
    return databases.get(userId);
  };
  const seedDocuments = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled(async context => {
      const database = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, fields]) =>
          setDoc(doc(database, path), {
            updatedAt: serverTimestamp(),
            ...fields,
          }),
        ),
      );
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: HOST,
        port: ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(
      Object.fromEntries(
        activeUserIds.map(userId => [
          `users/${userId}`,
          { status: 'active', plan: 'free' },
        ]),
      ),
    );
  });
  afterAll(() => environment.cleanup());

  return {
    getDatabase,
    seedDocuments,
    canRead: (userId: string | null, path: string) =>
      isAllowed(getDoc(doc(getDatabase(userId), path))),
    /** Merges `fields` with a server timestamp, as the app does. */
    canWrite: (userId: string | null, path: string, fields: object) =>
      isAllowed(
        setDoc(
          doc(getDatabase(userId), path),
          { updatedAt: serverTimestamp(), ...fields },
          { merge: true },
        ),
      ),
    canDelete: (userId: string | null, path: string) =>
      isAllowed(deleteDoc(doc(getDatabase(userId), path))),
  };
}
