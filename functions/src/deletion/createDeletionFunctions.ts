import { error as logError } from 'firebase-functions/logger';
import { runWith } from 'firebase-functions/v1';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { MediaContext } from '../media/MediaContext';
import type { CoreContext } from '../shared/CoreContext';
import { BULK_OPTIONS } from '../shared/globalOptions';
import { createCheckAccountDeletion } from './checkAccountDeletion';
import { createDeleteAccount } from './deleteAccount';
import { createDeletionJob, runDeletionJob } from './deletionJob';
import { createExportAccountData } from './exportAccountData';

async function runPendingJobs(
  context: CoreContext & MediaContext,
): Promise<void> {
  const { docs } = await context.firestore
    .collection('deletionJobs')
    .orderBy('requestedAt')
    .get();
  for (const { id: userId } of docs) {
    // One job that keeps failing must not block the others.
    await runDeletionJob(context, userId).catch((error: unknown) =>
      logError(`runDeletionJob failed for uid ${userId}`, error),
    );
  }
}

export function createDeletionFunctions(
  context: CoreContext & MediaContext,
): Record<string, unknown> {
  return {
    deleteAccount: createDeleteAccount(context),
    checkAccountDeletion: createCheckAccountDeletion(context),
    exportAccountData: createExportAccountData(context),
    onDeletionJobCreated: onDocumentCreated(
      { ...BULK_OPTIONS, document: 'deletionJobs/{userId}' },
      ({ params }) => runDeletionJob(context, params.userId),
    ),
    resumeDeletionJobs: onSchedule(
      { ...BULK_OPTIONS, schedule: 'every 60 minutes' },
      () => runPendingJobs(context),
    ),
    // Covers a login that is deleted in the Firebase console.
    onLoginDeleted: runWith({
      failurePolicy: true,
      memory: '256MB',
      timeoutSeconds: 60,
      maxInstances: 5,
    })
      .auth.user()
      .onDelete(({ uid }) => createDeletionJob(context, uid, true)),
  };
}
