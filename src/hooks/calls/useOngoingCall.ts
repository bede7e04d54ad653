import { defineCall } from '../../services/calls/callCollections';
import type { Call } from '../../types/call';
import { useCollection } from '../useCollection';

/** The troupe's call while it is ringing or active. */
export function useOngoingCall(troupeId: string): Call | undefined {
  return useCollection(defineCall(troupeId)).records.find(
    ({ state }) => state !== 'ended',
  );
}
