import { useQueries } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import takeWhile from 'lodash/takeWhile';
import { useEffect, useMemo } from 'react';
import type { Backend } from '../../services/backend/Backend';
import {
  createProfilePostsQuery,
  createTimelineQuery,
  defineOwnPosts,
} from '../../services/feed/feedQueries';
import { hasErrorCode } from '../../types/errors';
import {
  postSchema,
  timelineEntrySchema,
  type Post,
  type TimelineEntry,
} from '../../types/post';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';
import { usePagedQuery, type PagedList } from './usePagedQuery';
import { useFollowStatus } from './usePeople';
import { useBlockedIds, useHides } from './useSafety';

const POSTS_PER_PAGE = 10;

export function getPostTime({ publishedAt, createdAt }: Post): number {
  return publishedAt ?? createdAt;
}

/** `post` is null when the rules deny it, as they do while the entry's removal lags. */
async function resolveEntry(
  backend: Backend,
  { postId, postUpdatedAt }: TimelineEntry,
): Promise<{ post: Post | null; postUpdatedAt: number }> {
  try {
    const [document] = await backend.read({
      path: 'posts',
      documentId: postId,
    });
    return { post: postSchema.parse(document), postUpdatedAt };
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied')) {
      return { post: null, postUpdatedAt };
    }
    throw error;
  }
}

/** The posts that the timeline points to, up to the first that is still loading. */
function useTimeline(): PagedList<Post> {
  const { userId, backend } = useSession();
  const query = useMemo(() => createTimelineQuery(userId), [userId]);
  const entries = usePagedQuery(query, timelineEntrySchema, POSTS_PER_PAGE);
  const reads = useQueries({
    queries: entries.items.map(entry => ({
      queryKey: ['timelinePost', entry.postId],
      queryFn: () => resolveEntry(backend, entry),
      gcTime: 0,
      refetchOnWindowFocus: false,
    })),
  });

  // An edited post is read again under the same key, so it stays on screen meanwhile.
  useEffect(() => {
    reads.forEach(({ data, isSuccess, fetchStatus, refetch }, index) => {
      const isOutdated =
        data?.postUpdatedAt !== entries.items[index]?.postUpdatedAt;
      if (isOutdated && isSuccess && fetchStatus === 'idle') {
        void refetch();
      }
    });
  }, [reads, entries.items]);

  const settledReads = takeWhile(reads, ({ isPending }) => !isPending);
  const failedReads = reads.filter(({ isLoadingError }) => isLoadingError);
  return {
    items: settledReads.flatMap(({ data }) => data?.post ?? []),
    hasMore: entries.hasMore || settledReads.length < reads.length,
    error: entries.error ?? failedReads[0]?.error ?? null,
    loadMore() {
      if (settledReads.length === reads.length) {
        entries.loadMore();
      }
    },
    retry() {
      entries.retry();
      failedReads.forEach(({ refetch }) => void refetch());
    },
  };
}

/** The rules enforce blocks; filtering here as well applies one that is still queued. */
function useUnhiddenPosts(posts: readonly Post[]): Post[] {
  const hides = useHides();
  const blockedIds = useBlockedIds();
  return posts.filter(
    ({ id, authorId }) => !hides.has(id) && !blockedIds.has(authorId),
  );
}

/** The phone's copy, which includes posts that are private or not sent yet. */
export function useOwnPosts(): PagedList<Post> {
  const { hasSynced, records } = useCollection(
    defineOwnPosts(useSession().userId),
  );
  return {
    items: orderBy(records, getPostTime, 'desc'),
    hasMore: !hasSynced,
    error: null,
    loadMore() {},
    retry() {},
  };
}

/** The timeline, with the user's own posts of the same period. */
export function useFeed(): PagedList<Post> {
  const timeline = useTimeline();
  const hides = useHides();
  const followedPosts = useUnhiddenPosts(timeline.items).filter(
    ({ authorId }) => !hides.has(authorId),
  );
  const oldestPost = timeline.hasMore ? timeline.items.at(-1) : undefined;
  const ownPosts = useOwnPosts().items.filter(
    post => !oldestPost || getPostTime(post) >= getPostTime(oldestPost),
  );
  return {
    ...timeline,
    items: orderBy([...ownPosts, ...followedPosts], getPostTime, 'desc'),
  };
}

/** Another user's posts. The error's code is `permission-denied` across a block. */
export function useProfilePosts(authorId: string): PagedList<Post> {
  const isContact = useFollowStatus(authorId) === 'accepted';
  const query = useMemo(
    () => createProfilePostsQuery(authorId, isContact),
    [authorId, isContact],
  );
  const posts = usePagedQuery(query, postSchema, POSTS_PER_PAGE);
  return { ...posts, items: useUnhiddenPosts(posts.items) };
}
