import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import {
  CALL_LIMITS,
  callSchema,
  getCallPaths,
  getSignalId,
  type Call,
} from '../../../src/types/call';
import { troupeSchema } from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { tryCommit } from '../shared/tryCommit';

/** A call rings until a second participant joins, and ends with its last one. */
export function setParticipants(
  call: Call,
  participants: Call['participants'],
): Call {
  const participantCount = Object.keys(participants).length;
  if (participantCount === 0) {
    return { ...call, participants, state: 'ended', startedBy: null };
  }
  return {
    ...call,
    participants,
    state: participantCount > 1 ? 'active' : call.state,
  };
}

async function readHeartbeatTimes(
  firestore: Firestore,
  troupeId: string,
): Promise<Map<string, number>> {
  const { docs } = await firestore
    .collection(getCallPaths(troupeId).presences)
    .get();
  return new Map(
    docs.map(presence => [presence.id, presence.get('updatedAt').toMillis()]),
  );
}

function pruneCall(
  call: Call,
  memberIds: readonly string[],
  heartbeatTimes: ReadonlyMap<string, number>,
  now: number,
): Call {
  const startedBy = memberIds.find(userId => userId === call.startedBy) ?? null;
  return setParticipants(
    { ...call, startedBy },
    pickBy(call.participants, ({ joinedAt }, userId) => {
      const lastSeenAt = Math.max(joinedAt, heartbeatTimes.get(userId) ?? 0);
      return (
        memberIds.includes(userId) &&
        now - lastSeenAt <= CALL_LIMITS.heartbeatTimeoutMs
      );
    }),
  );
}

/** The rules admit these documents only for participants, so none can be left behind. */
function deleteDepartedDocuments(
  firestore: Firestore,
  batch: WriteBatch,
  previous: Call,
  next: Call,
): void {
  const { presences, signals } = getCallPaths(previous.troupeId);
  const userIds = Object.keys(previous.participants);
  const paths = userIds
    .filter(
      userId =>
        next.participants[userId]?.peerId !==
        previous.participants[userId]?.peerId,
    )
    .flatMap(departedId => [
      `${presences}/${departedId}`,
      ...userIds.flatMap(otherId => [
        `${signals}/${getSignalId(departedId, otherId)}`,
        `${signals}/${getSignalId(otherId, departedId)}`,
      ]),
    ]);
  new Set(paths).forEach(path => batch.delete(firestore.doc(path)));
}

/**
 * Drops former members and participants whose heartbeat has timed out, then stores the
 * result of `getNextCall`, which throws to refuse. `call` is undefined before a troupe's first call.
 *
 * It uses a precondition because a transaction's read locks deadlock when a troupe answers at once.
 */
export async function updateCall<Result extends Call | undefined>(
  context: CoreContext,
  troupeId: string,
  getNextCall: (call: Call | undefined, memberIds: readonly string[]) => Result,
): Promise<Result> {
  const { firestore, now } = context;
  const reference = firestore.doc(getCallPaths(troupeId).call);
  const [troupeSnapshot, callSnapshot, heartbeatTimes] = await Promise.all([
    firestore.doc(`troupes/${troupeId}`).get(),
    reference.get(),
    readHeartbeatTimes(firestore, troupeId),
  ]);
  const memberIds =
    parseSnapshot(troupeSnapshot, troupeSchema)?.memberIds ?? [];
  const record = parseSnapshot(callSnapshot, callSchema);
  const previous = record && omit(record, 'id', 'updatedAt', 'isDeleted');
  const next = getNextCall(
    previous && pruneCall(previous, memberIds, heartbeatTimes, now()),
    memberIds,
  );
  if (!next || isEqual(next, previous)) {
    return next;
  }

  const revised = { ...next, revision: (previous?.revision ?? 0) + 1 };
  const fields = addTimestamp<Call>(revised);
  const batch = firestore.batch();
  if (previous) {
    batch.update(reference, fields, {
      lastUpdateTime: callSnapshot.updateTime,
    });
    deleteDepartedDocuments(firestore, batch, previous, next);
  } else {
    batch.create(reference, fields);
  }
  return (await tryCommit(batch))
    ? revised
    : updateCall(context, troupeId, getNextCall);
}

/** Removes every mention of `userId` from the troupe's call. */
export async function removeUserFromCall(
  context: CoreContext,
  troupeId: string,
  userId: string,
): Promise<void> {
  await updateCall(
    context,
    troupeId,
    call =>
      call &&
      setParticipants(
        {
          ...call,
          startedBy: call.startedBy === userId ? null : call.startedBy,
        },
        omit(call.participants, userId),
      ),
  );
}
