import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import { hasErrorCode } from '../../types/errors';
import type { Script } from '../../types/script';
import { defineRoles } from '../scripts/scriptCollections';
import type { Session } from '../session/Session';
import {
  createPatch,
  type NewOperation,
  type Operation,
} from '../sync/operations';
import { observeTroupeScripts } from './sharedScripts';
import { defineCastings } from './troupeCollections';

export const CASTING_OPERATION_TYPE = 'writeCasting';

const publishedCastingsDefinition = {
  key: 'publishedCastings',
  schema: z.object({
    characterIdsByScriptId: z
      .record(z.string(), z.array(z.string()))
      .default({}),
  }),
};

export function createCastingOperation(
  userId: string,
  scriptId: string,
  characterIds: string[],
): NewOperation {
  return {
    type: CASTING_OPERATION_TYPE,
    summary: 'Show your role on the cast board',
    payload: null,
    patches: [
      createPatch(defineCastings(scriptId), userId, { userId, characterIds }),
    ],
  };
}

/** A casting for a script that is no longer shared is dropped without a refusal. */
export async function sendCastingOperation(
  { backend }: Session,
  { patches }: Operation,
): Promise<void> {
  try {
    await backend.write(patches);
  } catch (error) {
    if (!hasErrorCode(error, 'permission-denied')) {
      throw error;
    }
  }
}

/** Copies the characters of each private role in a troupe's script to its cast board. */
export function startCastingPublisher(session: Session): Unsubscribe {
  const { userId, store, outbox, localValues } = session;
  const roles = store.getCollection(defineRoles(userId)).state;
  const published = localValues.getValue(publishedCastingsDefinition);

  const publishChanges = async (scripts: Script[]): Promise<void> => {
    if (!roles.getState().isLoaded || !published.state.getState().isLoaded) {
      return;
    }
    const previous = published.state.getState().value.characterIdsByScriptId;
    const sharedRoles = scripts.flatMap(
      ({ id }) => roles.getState().recordsById.get(id) ?? [],
    );
    const current = Object.fromEntries(
      sharedRoles.map(role => [role.id, role.characterIds]),
    );
    if (isEqual(current, previous)) {
      return;
    }
    const operations = sharedRoles
      .filter(({ id, characterIds }) => !isEqual(characterIds, previous[id]))
      .map(({ id, characterIds }) =>
        createCastingOperation(userId, id, characterIds),
      );
    await Promise.all([
      outbox.enqueue(...operations),
      published.update({ characterIdsByScriptId: current }),
    ]);
  };

  // After a storage failure, the next start finds the same changes.
  return observeTroupeScripts(
    session,
    [roles, published.state],
    scripts => void publishChanges(scripts).catch(() => undefined),
  );
}
