import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { formatCount } from '../../constants/format';
import {
  createConnectionsQuery,
  defineFollow,
  type ConnectionList,
} from '../../services/feed/feedQueries';
import { waitForDelay } from '../../services/timing';
import { MAX_DISPLAY_NAME_LENGTH } from '../../types/account';
import {
  followSchema,
  searchPeopleCallable,
  suggestPeopleCallable,
  type Follow,
  type Suggestion,
} from '../../types/people';
import { useProfile } from '../useAccount';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';
import { usePagedQuery, type PagedList } from './usePagedQuery';
import { useBlockedIds } from './useSafety';

const PEOPLE_PER_PAGE = 30;
const SEARCH_DEBOUNCE_MS = 250;

export function useDisplayName(userId: string): string {
  return useProfile(userId)?.displayName ?? 'An actor';
}

/** Null unless the user follows `followeeId`. */
export function useFollowStatus(followeeId: string): Follow['status'] | null {
  const { userId } = useSession();
  const [follow] = useCollection(defineFollow(userId, followeeId)).records;
  return follow?.status ?? null;
}

/** The user ids in one of the account's lists, latest first. */
export function useConnections(list: ConnectionList): PagedList<string> {
  const { userId } = useSession();
  const query = useMemo(
    () => createConnectionsQuery(userId, list),
    [userId, list],
  );
  const follows = usePagedQuery(query, followSchema, PEOPLE_PER_PAGE);
  const blockedIds = useBlockedIds();
  const items = follows.items
    .map(follow =>
      list === 'following' ? follow.followeeId : follow.followerId,
    )
    .filter(id => !blockedIds.has(id));
  return { ...follows, items };
}

/** The count of pending follow requests in words, or undefined when there are none. */
export function useFollowRequestsLabel(): string | undefined {
  const { items, hasMore } = useConnections('requests');
  if (items.length === 0) {
    return undefined;
  }
  const label = formatCount(items.length, 'follow request');
  return hasMore ? `At least ${label}` : label;
}

/** Empty while loading and after a failure, since no screen depends on it. */
export function useSuggestions(): Suggestion[] {
  const { backend } = useSession();
  const blockedIds = useBlockedIds();
  const { data } = useQuery({
    queryKey: ['suggestedPeople'],
    queryFn: () => backend.call(suggestPeopleCallable, {}),
  });
  return (
    data?.suggestions.filter(({ userId }) => !blockedIds.has(userId)) ?? []
  );
}

export function usePeopleSearch(text: string): UseQueryResult<string[]> {
  const { backend, devices } = useSession();
  const blockedIds = useBlockedIds();
  return useQuery({
    queryKey: ['peopleSearch', text],
    async queryFn({ signal }) {
      // The next keystroke aborts `signal`, which debounces the call.
      await waitForDelay(devices.clock, SEARCH_DEBOUNCE_MS);
      return signal.aborted
        ? { userIds: [] }
        : backend.call(searchPeopleCallable, {
            text: text.slice(0, MAX_DISPLAY_NAME_LENGTH),
          });
    },
    select: ({ userIds }) => userIds.filter(id => !blockedIds.has(id)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
