import { getPairId, type Follow } from '../../types/people';
import type { Session } from '../session/Session';
import { createPatch, createWriteOperation } from '../sync/operations';
import { defineFollow } from './feedQueries';

function writeFollow(
  { userId, outbox, devices }: Session,
  followeeId: string,
  summary: string,
  fields: Partial<Follow>,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(summary, [
      createPatch(
        defineFollow(userId, followeeId),
        getPairId(userId, followeeId),
        {
          ...fields,
          followerId: userId,
          followeeId,
          createdAt: devices.clock.now(),
        },
      ),
    ]),
  );
}

export function followUser(
  session: Session,
  followeeId: string,
  displayName: string,
): Promise<void> {
  return writeFollow(session, followeeId, `Follow ${displayName}`, {
    isDeleted: false,
  });
}

export function unfollowUser(
  session: Session,
  followeeId: string,
  displayName: string,
): Promise<void> {
  return writeFollow(session, followeeId, `Unfollow ${displayName}`, {
    isDeleted: true,
    status: 'pending',
  });
}
