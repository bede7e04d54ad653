import { z } from 'zod';
import { CALL_DOCUMENT_ID, callSchema, getCallPaths } from '../../types/call';
import type { CollectionDefinition } from '../sync/operations';

export function defineCall(
  troupeId: string,
): CollectionDefinition<z.infer<typeof callSchema>> {
  const path = getCallPaths(troupeId).calls;
  return {
    key: path,
    query: { path, documentId: CALL_DOCUMENT_ID },
    schema: callSchema,
    mode: 'snapshot',
  };
}

/** The last call of each troupe that was joined or dismissed on this phone. */
export const handledCallsDefinition = {
  key: 'calls/handled',
  schema: z.object({
    callIdsByTroupeId: z.record(z.string(), z.string()).default({}),
  }),
};
