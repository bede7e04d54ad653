import { handledCallsDefinition } from '../../services/calls/callCollections';
import type { Call } from '../../types/call';
import { useLocalValue } from '../useLocalValue';

interface HandledCalls {
  isHandled(call: Call): boolean;
  markHandled(call: Call): void;
}

/** A call that was joined or dismissed on this phone does not ring again. */
export function useHandledCalls(): HandledCalls {
  const { isLoaded, value, update } = useLocalValue(handledCallsDefinition);
  return {
    isHandled: ({ troupeId, callId }) =>
      !isLoaded || value.callIdsByTroupeId[troupeId] === callId,
    markHandled: ({ troupeId, callId }) =>
      update({
        callIdsByTroupeId: { ...value.callIdsByTroupeId, [troupeId]: callId },
      }),
  };
}
