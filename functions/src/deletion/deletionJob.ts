import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { toPlainDocument } from '../../../src/types/firestoreData';
import { scriptSchema } from '../../../src/types/script';
import type { MediaContext } from '../media/MediaContext';
import { eraseScriptContent } from '../scripts/eraseScriptContent';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { leaveTroupes } from './leaveTroupes';
import {
  USER_REFERENCES,
  queryReferences,
  type UserReference,
} from './userReferences';

const BATCH_SIZE = 400;

/** Longer than any upload or function that was already running when the job was created. */
export const FINAL_SWEEP_DELAY_MS = 60 * 60 * 1000;

/** `deletionJobs/{uid}`: exists until nothing of the user is left. Server only. */
const deletionJobSchema = z.object({
  keepsSharedScripts: z.boolean(),
  requestedAt: z.number(),
});

/** The permanent record that an account was deleted, which holds no user id. Server only. */
export function getTombstonePath(userId: string): string {
  return `deletedAccounts/${createHash('sha256').update(userId).digest('hex')}`;
}

/** Ends the user's access and hides their public content, in one commit. Idempotent. */
export function createDeletionJob(
  { firestore, now }: CoreContext,
  userId: string,
  keepsSharedScripts: boolean,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const account = await transaction.get(firestore.doc(`users/${userId}`));
    if (account.get('status') === 'active') {
      transaction.update(account.ref, addTimestamp({ status: 'deleting' }));
      transaction.delete(firestore.doc(`profiles/${userId}`));
      transaction.set(firestore.doc(getTombstonePath(userId)), {});
      transaction.set(firestore.doc(`deletionJobs/${userId}`), {
        keepsSharedScripts,
        requestedAt: now(),
      });
    }
  });
}

/** Idempotent, like `deleteUsers`, which Firebase limits to one call a second. */
async function deleteLogin(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isMissing =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isMissing) {
      throw error;
    }
  }
}

async function removeReferences(
  firestore: Firestore,
  reference: UserReference,
  userId: string,
): Promise<void> {
  const query = queryReferences(firestore, reference, userId)
    .select()
    .limit(BATCH_SIZE);
  for (
    let snapshot = await query.get();
    !snapshot.empty;
    snapshot = await query.get()
  ) {
    const batch = firestore.batch();
    for (const { ref } of snapshot.docs) {
      if (reference.createUpdate) {
        batch.update(ref, reference.createUpdate(userId));
      } else {
        batch.delete(ref);
      }
    }
    await batch.commit();
  }
}

async function deleteOwnedScripts(
  context: CoreContext & MediaContext,
  userId: string,
): Promise<void> {
  const { docs } = await context.firestore
    .collection('scripts')
    .where('ownerId', '==', userId)
    .get();
  for (const snapshot of docs) {
    // The script's document goes last, because a later run finds the content through it.
    await eraseScriptContent(
      context,
      scriptSchema.parse(toPlainDocument(snapshot)),
    );
    await snapshot.ref.delete();
  }
}

/** Every step queries for what is left, so a run resumes wherever an earlier one failed. */
export async function runDeletionJob(
  context: CoreContext & MediaContext,
  userId: string,
): Promise<void> {
  const { firestore, auth, mediaHost, now } = context;
  const startedAt = now();
  const jobReference = firestore.doc(`deletionJobs/${userId}`);
  const job = parseSnapshot(await jobReference.get(), deletionJobSchema);
  if (!job) {
    return;
  }

  // The login goes before users/{uid}, or ensureAccount could recreate the account.
  await deleteLogin(auth, userId);
  await leaveTroupes(context, userId, job.keepsSharedScripts);
  for (const reference of USER_REFERENCES) {
    await removeReferences(firestore, reference, userId);
  }
  await deleteOwnedScripts(context, userId);
  await mediaHost?.deleteByPrefix(`${userId}/`);
  for (const collection of ['nameIndex', 'quotas', 'users']) {
    await firestore.recursiveDelete(firestore.doc(`${collection}/${userId}`));
  }
  if (startedAt >= job.requestedAt + FINAL_SWEEP_DELAY_MS) {
    await jobReference.delete();
  }
}
