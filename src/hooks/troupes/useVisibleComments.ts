import { useMemo } from 'react';
import { defineComments } from '../../services/troupes/comments';
import type { Comment } from '../../types/comment';
import type { Script } from '../../types/script';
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
  const comments = useMemo(
    () =>
      states.flatMap(({ records }, index) =>
        records.filter(({ troupeId }) => troupeId === scripts[index]?.troupeId),
      ),
    [states, scripts],
  );
  return { isLoaded: states.every(({ isLoaded }) => isLoaded), comments };
}
