import type { Script } from '../../types/script';
import {
  createTroupeCallable,
  joinTroupeCallable,
  shareScriptCallable,
  type Troupe,
} from '../../types/troupe';
import { defineOwnedScripts } from '../scripts/scriptCollections';
import type { Session } from '../session/Session';
import { createCallOperation, createPatch } from '../sync/operations';
import { defineTroupes } from './troupeCollections';

/** Lets the next screen show the troupe at once. After a failure, the listener delivers it. */
function prefetchTroupe(
  { userId, store }: Session,
  troupeId: string,
): Promise<void> {
  return store
    .refreshDocuments([createPatch(defineTroupes(userId), troupeId, {})])
    .catch(() => undefined);
}

/** Repeating a call with the same `troupeId` creates one troupe. */
export async function createTroupe(
  session: Session,
  troupeId: string,
  name: string,
): Promise<void> {
  await session.backend.call(createTroupeCallable, { troupeId, name });
  await prefetchTroupe(session, troupeId);
}

/** Returns the id of the joined troupe. */
export async function joinTroupe(
  session: Session,
  code: string,
): Promise<string> {
  const { troupeId } = await session.backend.call(joinTroupeCallable, { code });
  await prefetchTroupe(session, troupeId);
  return troupeId;
}

/** Queued, so that it follows the script's upload. A `troupe` of null stops sharing. */
export function shareScript(
  { userId, outbox }: Session,
  script: Pick<Script, 'id' | 'title'>,
  troupe: Pick<Troupe, 'id' | 'name'> | null,
): Promise<void> {
  const troupeId = troupe?.id ?? null;
  return outbox.enqueue(
    createCallOperation(
      troupe
        ? `Share “${script.title}” with ${troupe.name}`
        : `Stop sharing “${script.title}”`,
      shareScriptCallable,
      { scriptId: script.id, troupeId },
      [createPatch(defineOwnedScripts(userId), script.id, { troupeId })],
    ),
  );
}
