import { skipToken, useQuery } from '@tanstack/react-query';
import {
  resolveMediaUri,
  type ResolveOptions,
} from '../../services/media/resolveMedia';
import { getUserMessage } from '../../types/errors';
import { useSession } from '../useServices';

/** Well under a signed URL's lifetime, so that a reused URL has time left to play. */
const REUSE_DURATION_MS = 30000;

interface MediaUri {
  uri: string | null;
  isLoading: boolean;
  errorMessage: string | null;
  /** Resolves the key again, after a failure or when a signed URL has expired. */
  retry(): void;
}

export function useMediaUri(
  key: string | null,
  { keepOffline = false }: ResolveOptions = {},
): MediaUri {
  const session = useSession();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['mediaUri', session.userId, key, keepOffline],
    queryFn:
      key === null
        ? skipToken
        : () => resolveMediaUri(session, key, { keepOffline }),
    networkMode: 'always',
    retry: false,
    staleTime: REUSE_DURATION_MS,
    gcTime: REUSE_DURATION_MS,
    // A new URL would restart a video that is playing.
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.status === 'error',
  });
  const mayHaveExpired = isFetching && !keepOffline;
  return {
    uri: error || mayHaveExpired ? null : (data ?? null),
    isLoading: isFetching,
    errorMessage: error && !isFetching ? getUserMessage(error) : null,
    retry: () => void refetch(),
  };
}
