import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/v2';
import uniqBy from 'lodash/uniqBy';
import type { Post } from '../../../src/types/post';
import {
  getTargetPath,
  reportSchema,
  reportTargetSchema,
  type Report,
} from '../../../src/types/report';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp } from '../shared/documents';
import { tryCountRequest } from '../shared/rateLimit';

const HIDING_REPORTER_COUNT = 3;

function getOutcome(reports: Report[]): Post['status'] {
  if (reports.some(({ status }) => status === 'actioned')) {
    return 'removed';
  }
  const openReports = reports.filter(
    ({ status, isRateLimited }) => status === 'open' && !isRateLimited,
  );
  return uniqBy(openReports, 'reporterId').length >= HIDING_REPORTER_COUNT
    ? 'hidden'
    : 'live';
}

/** Opens a new report, with a copy of the text that its author could later edit or delete. */
function openReport(
  context: CoreContext,
  reference: DocumentReference,
  targetPath: string,
): Promise<void> {
  const { firestore, now } = context;
  return firestore.runTransaction(async transaction => {
    const report = await transaction.get(reference);
    if (!report.exists || report.get('targetPath')) {
      return;
    }
    const target = await transaction.get(firestore.doc(targetPath));
    const authorId: string = target.get('authorId') ?? target.id;
    const author = await transaction.get(firestore.doc(`users/${authorId}`));
    if (author.get('status') !== 'active') {
      // Account deletion may already have searched the reports for `authorId`.
      transaction.delete(reference);
      return;
    }
    const isWithinLimit = await tryCountRequest(
      context,
      transaction,
      report.get('reporterId'),
      'reports',
    );
    const { caption, body, displayName, mediaKey, avatarKey } =
      target.data() ?? {};
    transaction.update(
      reference,
      addTimestamp({
        status: report.get('status') ?? 'open',
        isRateLimited: !isWithinLimit,
        createdAt: now(),
        authorId,
        targetPath,
        targetText: caption ?? body ?? displayName ?? '',
        targetMediaKey: mediaKey ?? avatarKey ?? null,
      }),
    );
  });
}

/**
 * Sets the status of a post or comment when the outcome of its reports changes, so a
 * moderator's own edit stands until then. Only such an edit undoes a removal.
 */
function applyReports(firestore: Firestore, targetPath: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const target = await transaction.get(firestore.doc(targetPath));
    const { docs } = await transaction.get(
      firestore.collection('reports').where('targetPath', '==', targetPath),
    );
    const outcome = getOutcome(
      docs.map(report => reportSchema.parse(report.data())),
    );
    if (target.exists && outcome !== (target.get('reportOutcome') ?? 'live')) {
      const isRemoved = !['live', 'hidden'].includes(target.get('status'));
      transaction.update(
        target.ref,
        addTimestamp({
          status: isRemoved ? 'removed' : outcome,
          reportOutcome: outcome,
        }),
      );
    }
  });
}

export async function handleReportChange(
  context: CoreContext,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const target = reportTargetSchema.parse(after.data() ?? before.data());
  const targetPath = getTargetPath(target);
  await openReport(context, after.ref, targetPath);
  if (target.kind !== 'profile') {
    await applyReports(context.firestore, targetPath);
  }
}
