import omit from 'lodash/omit';
import { randomUUID } from 'node:crypto';
import {
  CALL_LIMITS,
  joinCallCallable,
  leaveCallCallable,
  setCallCameraCallable,
  startCallCallable,
  type Call,
} from '../../../src/types/call';
import { isProAt } from '../../../src/types/plans';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import type { CallContext } from './CallContext';
import { setParticipants, updateCall } from './updateCall';

/** Idempotent for one `peerId`. A new `peerId` replaces the user's earlier join. */
function addParticipant(
  call: Call,
  userId: string,
  peerId: string,
  joinedAt: number,
): Call {
  return call.participants[userId]?.peerId === peerId
    ? call
    : setParticipants(call, {
        ...call.participants,
        [userId]: { peerId, joinedAt, hasCamera: false },
      });
}

export function createStartCall(context: CoreContext & CallContext): Callable {
  const { now, iceServers } = context;
  return createCallable(
    context,
    startCallCallable,
    async ({ troupeId, peerId }, account) => {
      await enforceRateLimit(context, account.id, 'startCall');
      return {
        iceServers,
        call: await updateCall(context, troupeId, (call, memberIds) => {
          if (!memberIds.includes(account.id)) {
            throw createRefusal(
              startCallCallable,
              'not-member',
              `caller is not in troupeId ${troupeId}`,
            );
          }
          if (call && call.state !== 'ended') {
            return addParticipant(call, account.id, peerId, now());
          }
          if (!isProAt(account, now())) {
            throw createRefusal(
              startCallCallable,
              'pro-required',
              `users/${account.id} is not Pro`,
            );
          }
          const newCall: Call = {
            callId: randomUUID(),
            troupeId,
            startedBy: account.id,
            state: 'ringing',
            participants: {},
            revision: 0,
          };
          return addParticipant(newCall, account.id, peerId, now());
        }),
      };
    },
  );
}

export function createJoinCall(context: CoreContext & CallContext): Callable {
  const { now, iceServers } = context;
  return createCallable(
    context,
    joinCallCallable,
    async ({ troupeId, peerId }, account) => ({
      iceServers,
      call: await updateCall(context, troupeId, (call, memberIds) => {
        if (!memberIds.includes(account.id)) {
          throw createRefusal(
            joinCallCallable,
            'not-member',
            `caller is not in troupeId ${troupeId}`,
          );
        }
        if (!call || call.state === 'ended') {
          throw createRefusal(
            joinCallCallable,
            'call-ended',
            `troupeId ${troupeId} has no call in progress`,
          );
        }
        return addParticipant(call, account.id, peerId, now());
      }),
    }),
  );
}

export function createSetCallCamera(context: CoreContext): Callable {
  return createCallable(
    context,
    setCallCameraCallable,
    async ({ troupeId, peerId, hasCamera }, account) => ({
      call: await updateCall(context, troupeId, call => {
        const caller = call?.participants[account.id];
        if (!call || caller?.peerId !== peerId) {
          throw createRefusal(
            setCallCameraCallable,
            'not-in-call',
            `peerId ${peerId} is not a participant`,
          );
        }
        const participants = {
          ...call.participants,
          [account.id]: { ...caller, hasCamera },
        };
        const cameraCount = Object.values(participants).filter(
          participant => participant.hasCamera,
        ).length;
        if (cameraCount > CALL_LIMITS.cameraCount) {
          throw createRefusal(
            setCallCameraCallable,
            'cameras-full',
            `cameraCount would exceed ${CALL_LIMITS.cameraCount}`,
          );
        }
        return setParticipants(call, participants);
      }),
    }),
  );
}

export function createLeaveCall(context: CoreContext): Callable {
  return createCallable(
    context,
    leaveCallCallable,
    async ({ troupeId, peerId }, account) => {
      await updateCall(context, troupeId, call =>
        call?.participants[account.id]?.peerId === peerId
          ? setParticipants(call, omit(call.participants, [account.id]))
          : call,
      );
      return {};
    },
  );
}
