import * as logger from 'firebase-functions/logger';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import type { CoreContext } from '../shared/CoreContext';
import {
  createJoinCall,
  createLeaveCall,
  createSetCallCamera,
  createStartCall,
} from './callCallables';
import type { CallContext } from './CallContext';
import { updateCall } from './updateCall';

const CONCURRENT_UPDATE_COUNT = 25;

async function dropAbsentParticipants(
  context: CoreContext,
  troupeId: string,
): Promise<void> {
  await updateCall(context, troupeId, call => call);
}

async function sweepCalls(context: CoreContext): Promise<void> {
  const { docs } = await context.firestore
    .collectionGroup('calls')
    .where('state', 'in', ['ringing', 'active'])
    .get();
  for (const calls of chunk(docs, CONCURRENT_UPDATE_COUNT)) {
    await Promise.all(
      calls.map(call =>
        dropAbsentParticipants(context, call.get('troupeId')).catch(
          (error: unknown) =>
            logger.error(`Sweep of ${call.ref.path} failed`, error),
        ),
      ),
    );
  }
}

export function createCallFunctions(
  context: CoreContext & CallContext,
): Record<string, unknown> {
  return {
    startCall: createStartCall(context),
    joinCall: createJoinCall(context),
    setCallCamera: createSetCallCamera(context),
    leaveCall: createLeaveCall(context),
    sweepCalls: onSchedule('every 1 minutes', () => sweepCalls(context)),
    dropFormerMembersFromCall: onDocumentUpdated(
      'troupes/{troupeId}',
      async ({ data, params }) => {
        const removedIds = difference(
          data?.before.get('memberIds'),
          data?.after.get('memberIds'),
        );
        if (removedIds.length > 0) {
          await dropAbsentParticipants(context, params.troupeId);
        }
      },
    ),
  };
}
