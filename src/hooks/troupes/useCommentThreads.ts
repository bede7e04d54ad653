import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import {
  defineReadMarkers,
  groupThreads,
  type CommentThread,
} from '../../services/troupes/commentThreads';
import { isInTroupe } from '../../services/troupes/sharedScripts';
import { useScripts } from '../scripts/useScripts';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';
import { useVisibleComments } from './useVisibleComments';

/** The threads of one script, of one troupe or of all troupes, the latest first. */
export function useCommentThreads({
  troupeId,
  scriptId,
}: {
  troupeId?: string;
  scriptId?: string;
}): {
  isLoaded: boolean;
  threads: CommentThread[];
} {
  const { userId } = useSession();
  const library = useScripts();
  const scripts = useMemo(
    () =>
      library.scripts
        .filter(isInTroupe)
        .filter(
          script => troupeId === undefined || script.troupeId === troupeId,
        )
        .filter(script => scriptId === undefined || script.id === scriptId),
    [library.scripts, troupeId, scriptId],
  );
  const visible = useVisibleComments(scripts);
  const markers = useCollection(defineReadMarkers(userId), scripts.length > 0);
  const isLoaded = library.isLoaded && visible.isLoaded && markers.isLoaded;
  const threads = useMemo(
    () =>
      markers.isLoaded
        ? groupThreads(visible.comments, markers.recordsById, userId)
        : [],
    [visible.comments, markers, userId],
  );
  return { isLoaded, threads };
}

export function useUnreadCommentCount(troupeId?: string): number {
  const { threads } = useCommentThreads({ troupeId });
  return sumBy(threads, ({ unreadComments }) => unreadComments.length);
}

/** Lines without comments have no entry. */
export function useThreadsByLineId(
  scriptId: string,
): ReadonlyMap<string, CommentThread> {
  const { threads } = useCommentThreads({ scriptId });
  return useMemo(
    () => new Map(threads.map(thread => [thread.lineId, thread])),
    [threads],
  );
}
