import { useMemo } from 'react';
import { defineComments } from '../../services/troupes/comments';
import type { Comment } from '../../types/comment';
import type { Script } from '../../types/script';
import { useBlockedIds, useHides } from '../feed/useSafety';
import { useCollections } from '../useCollections';
import { useSession } from '../useServices';

/** The source of every thread, count and unread mark. `scripts` must be memoized. */
export function useVisibleComments(scripts: readonly Script[]): {
  isLoaded: boolean;
  comments: Comment[];
} {
  const { userId } = useSession();
  const states = useCollections(
    scripts.map(({ id }) => defineComments(userId, id)),
  );
  const hides = useHides();
  // The server removes these too, but a block made offline applies at once.
  const blockedIds = useBlockedIds();
  const comments = useMemo(
    () =>
      states.flatMap(({ records }, index) =>
        records.filter(
          ({ id, troupeId, authorId }) =>
            troupeId === scripts[index]?.troupeId &&
            !hides.has(id) &&
            !blockedIds.has(authorId),
        ),
      ),
    [states, scripts, hides, blockedIds],
  );
  return { isLoaded: states.every(({ isLoaded }) => isLoaded), comments };
}
