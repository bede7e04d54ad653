import { useEffect, useReducer, useState } from 'react';
import type { z } from 'zod';
import type { DocumentQuery } from '../../services/backend/Backend';
import { useSession } from '../useServices';

export interface PagedList<Item> {
  items: readonly Item[];
  /** Also true until the first page arrives. */
  hasMore: boolean;
  error: Error | null;
  loadMore(): void;
  retry(): void;
}

interface LoadedPages<Item> {
  items: Item[];
  limit: number;
  error: Error | null;
}

/** Follows the first pages of a memoized `query`, in memory only. */
export function usePagedQuery<Item>(
  query: DocumentQuery,
  schema: z.ZodType<Item>,
  pageSize: number,
): PagedList<Item> {
  const { backend } = useSession();
  const [limit, setLimit] = useState(pageSize);
  const [retryCount, countRetry] = useReducer((count: number) => count + 1, 0);
  const [loaded, setLoaded] = useState<LoadedPages<Item>>({
    items: [],
    limit: 0,
    error: null,
  });

  useEffect(
    () =>
      backend.listen(
        { ...query, limit },
        ({ getAll }) => {
          const items = getAll().map(document => schema.parse(document));
          setLoaded({ items, limit, error: null });
        },
        error => setLoaded({ items: [], limit: 0, error }),
      ),
    [backend, query, schema, limit, retryCount],
  );

  return {
    items: loaded.items,
    hasMore: !loaded.error && loaded.items.length === loaded.limit,
    error: loaded.error,
    loadMore() {
      if (loaded.items.length === limit) {
        setLimit(limit + pageSize);
      }
    },
    retry() {
      setLoaded({ ...loaded, error: null });
      countRetry();
    },
  };
}
