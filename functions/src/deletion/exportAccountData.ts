import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import {
  exportAccountDataCallable,
  type DocumentsByPath,
  type ExportPart,
} from '../../../src/types/accountData';
import { toPlainDocument } from '../../../src/types/firestoreData';
import { getAccessibleScript } from '../scripts/scriptAccess';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import { USER_REFERENCES, queryReferences } from './userReferences';

/** The server's own bookkeeping under `users/{uid}`. */
const DERIVED_COLLECTIONS = ['rateLimits', 'syntheticCues', 'timeline'];

function indexByPath(snapshots: readonly DocumentSnapshot[]): DocumentsByPath {
  return Object.fromEntries(
    snapshots
      .filter(snapshot => snapshot.exists && !snapshot.get('isDeleted'))
      .map(snapshot => [snapshot.ref.path, toPlainDocument(snapshot)]),
  );
}

async function readCollections(
  firestore: Firestore,
  paths: readonly string[],
): Promise<DocumentSnapshot[]> {
  const snapshots = await Promise.all(
    paths.map(path => firestore.collection(path).get()),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

async function readSubcollections(
  firestore: Firestore,
  documentPath: string,
): Promise<DocumentSnapshot[]> {
  const collections = await firestore.doc(documentPath).listCollections();
  return readCollections(
    firestore,
    collections
      .filter(({ id }) => !DERIVED_COLLECTIONS.includes(id))
      .map(({ path }) => path),
  );
}

async function readAccount(
  firestore: Firestore,
  userId: string,
): Promise<DocumentSnapshot[]> {
  const references = USER_REFERENCES.filter(({ isExported }) => isExported);
  const snapshotLists = await Promise.all([
    firestore.getAll(
      ...['users', 'profiles', 'quotas'].map(collection =>
        firestore.doc(`${collection}/${userId}`),
      ),
    ),
    readSubcollections(firestore, `users/${userId}`),
    ...references.map(
      async reference =>
        (await queryReferences(firestore, reference, userId).get()).docs,
    ),
  ]);
  return snapshotLists.flat();
}

async function readScript(
  firestore: Firestore,
  userId: string,
  scriptId: string,
): Promise<DocumentSnapshot[]> {
  const snapshot = await firestore.doc(`scripts/${scriptId}`).get();
  if (getAccessibleScript(snapshot, userId)?.ownerId !== userId) {
    throw createRefusal(
      exportAccountDataCallable,
      'not-owner',
      `scriptId ${scriptId} is not owned by the caller`,
    );
  }
  return [
    snapshot,
    ...(await readCollections(
      firestore,
      ['characters', 'scenes', 'lines'].map(
        name => `scripts/${scriptId}/${name}`,
      ),
    )),
  ];
}

async function readProgress(
  firestore: Firestore,
  userId: string,
  scriptId: string,
): Promise<DocumentSnapshot[]> {
  const snapshots = await readSubcollections(
    firestore,
    `users/${userId}/progress/${scriptId}`,
  );
  const answerPaths = snapshots
    .filter(({ ref }) => ref.parent.id === 'attempts')
    .map(({ ref }) => `${ref.path}/answers`);
  return [...snapshots, ...(await readCollections(firestore, answerPaths))];
}

async function listOtherParts(
  firestore: Firestore,
  userId: string,
): Promise<ExportPart[]> {
  const { docs } = await firestore
    .collection('scripts')
    .where('ownerId', '==', userId)
    .get();
  const progressReferences = await firestore
    .collection(`users/${userId}/progress`)
    .listDocuments();
  return [
    ...docs
      .filter(snapshot => getAccessibleScript(snapshot, userId))
      .map(({ id }): ExportPart => ({ type: 'script', scriptId: id })),
    ...progressReferences.map(({ id }): ExportPart => ({
      type: 'progress',
      scriptId: id,
    })),
  ];
}

export function createExportAccountData(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    exportAccountDataCallable,
    async (part, { id: userId }) => {
      await enforceRateLimit(context, userId, 'exportAccountData');
      if (part.type === 'account') {
        return {
          documents: indexByPath(await readAccount(firestore, userId)),
          otherParts: await listOtherParts(firestore, userId),
        };
      }
      const readPart = part.type === 'script' ? readScript : readProgress;
      return {
        documents: indexByPath(
          await readPart(firestore, userId, part.scriptId),
        ),
        otherParts: [],
      };
    },
    { memory: '1GiB', concurrency: 4, maxInstances: 5 },
  );
}
