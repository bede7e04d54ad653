import { getPairId } from '../../types/people';
import {
  getReportId,
  type Hide,
  type ReportReason,
  type ReportTarget,
} from '../../types/report';
import type { Session } from '../session/Session';
import { createPatch, createWriteOperation } from '../sync/operations';
import { defineBlocks, defineHides } from './feedQueries';

type HideFields = Pick<Hide, 'id' | 'profileId'>;

export function createHide(target: ReportTarget): HideFields {
  switch (target.kind) {
    case 'post':
      return { id: target.postId, profileId: null };
    case 'comment':
      return { id: target.commentId, profileId: null };
    case 'profile':
      return { id: target.profileId, profileId: target.profileId };
  }
}

export function setHidden(
  { userId, outbox }: Session,
  hides: readonly HideFields[],
  isHidden: boolean,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(
      'Change what you hide',
      hides.map(({ id, profileId }) =>
        createPatch(defineHides(userId), id, {
          // The rules look up each profileId: a batch may make 20 look-ups, and the account may be gone.
          profileId: isHidden ? profileId : null,
          isDeleted: !isHidden,
        }),
      ),
    ),
  );
}

export function setBlocked(
  { userId, outbox }: Session,
  blockedId: string,
  isBlocked: boolean,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(isBlocked ? 'Block someone' : 'Unblock someone', [
      createPatch(defineBlocks(userId), getPairId(userId, blockedId), {
        blockerId: userId,
        blockedId,
        isDeleted: !isBlocked,
      }),
    ]),
  );
}

/** A reported post or comment is also hidden from its reporter. */
export async function sendReport(
  session: Session,
  target: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  const { userId, outbox } = session;
  await outbox.enqueue(
    createWriteOperation(`Report a ${target.kind}`, [
      {
        collectionKey: 'reports',
        path: 'reports',
        id: getReportId(userId, target),
        fields: { ...target, reporterId: userId, reason },
      },
    ]),
  );
  if (target.kind !== 'profile') {
    await setHidden(session, [createHide(target)], true);
  }
}
