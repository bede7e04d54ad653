import { iceServersSchema } from '../../../src/types/call';
import type { CallContext } from './CallContext';

export function createCallContext(): CallContext {
  try {
    return {
      iceServers: iceServersSchema.parse(
        JSON.parse(process.env.CALL_ICE_SERVERS || '[]'),
      ),
    };
  } catch {
    // The parser's message can quote a credential, so it is not attached as the cause.
    throw new Error(
      'CALL_ICE_SERVERS must be a JSON array of {urls, username?, credential?}',
    );
  }
}
