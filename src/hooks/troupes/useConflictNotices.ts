import sortBy from 'lodash/sortBy';
import {
  defineConflictRevisions,
  defineDismissedNotices,
} from '../../services/troupes/conflictNotices';
import type { Script } from '../../types/script';
import type { Revision } from '../../types/scriptEdits';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

/** The user's displaced texts that they have not dealt with, the latest first. */
export function useConflictNotices(script: Script): Revision[] {
  const { userId } = useSession();
  const revisions = useCollection(
    defineConflictRevisions(userId, script.id),
    script.isUploaded,
  );
  const dismissed = useCollection(
    defineDismissedNotices(userId),
    revisions.records.length > 0,
  );
  return dismissed.hasSynced
    ? sortBy(
        revisions.records.filter(({ id }) => !dismissed.recordsById.has(id)),
        ({ createdAt }) => -createdAt,
      )
    : [];
}
