import type { Unsubscribe } from '../../types/clock';
import type { SyncedRecord } from '../../types/records';
import type { Script } from '../../types/script';
import type { Troupe } from '../../types/troupe';
import { defineProfileCollection } from '../account/accountRecords';
import type { Session } from '../session/Session';
import type { CollectionDefinition } from '../sync/operations';
import { defineComments } from './comments';
import { defineReadMarkers } from './commentThreads';
import {
  defineConflictRevisions,
  defineDismissedNotices,
} from './conflictNotices';
import { observeTroupeScripts } from './sharedScripts';
import { defineCastings, defineTroupes } from './troupeCollections';

function listDefinitions(
  userId: string,
  troupes: readonly Troupe[],
  scripts: readonly Script[],
): CollectionDefinition<SyncedRecord>[] {
  return [
    ...troupes.flatMap(({ memberIds }) =>
      memberIds.map(defineProfileCollection),
    ),
    ...scripts.flatMap(({ id }) => [
      defineComments(userId, id),
      defineReadMarkers(userId),
      defineConflictRevisions(userId, id),
      defineDismissedNotices(userId),
      defineCastings(id),
    ]),
  ];
}

/** Follows everything that the user's troupes share, so that it can be read offline. */
export function startTroupeSync(session: Session): Unsubscribe {
  const { userId, store } = session;
  const troupes = store.getCollection(defineTroupes(userId));
  let releaseCallbacks: Unsubscribe[] = [];

  const stopCallbacks = [
    troupes.retain(),
    observeTroupeScripts(session, [troupes.state], scripts => {
      // Retaining before releasing keeps the listeners that are still needed open.
      const previousCallbacks = releaseCallbacks;
      releaseCallbacks = listDefinitions(
        userId,
        troupes.state.getState().records,
        scripts,
      ).map(definition => store.getCollection(definition).retain());
      previousCallbacks.forEach(release => release());
    }),
  ];
  return () => [...stopCallbacks, ...releaseCallbacks].forEach(stop => stop());
}
