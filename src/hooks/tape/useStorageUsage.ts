import { useQuery, useQueryClient } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { useEffect } from 'react';
import { getFileStore } from '../../services/media/mediaStores';
import {
  clearCategory,
  listFilesByCategory,
  type ClearableCategory,
  type FileCategory,
} from '../../services/tape/storageUsage';
import { useSession } from '../useServices';
import { useTakes } from './useTakes';

export interface StorageUsage {
  bytesByCategory: Partial<Record<FileCategory, number>>;
  freeBytes: number;
}

interface StorageUsageState {
  usage: StorageUsage | undefined;
  hasFailed: boolean;
  refresh(): void;
  clear(category: ClearableCategory): Promise<void>;
}

export function useStorageUsage(): StorageUsageState {
  const session = useSession();
  const queryClient = useQueryClient();
  const takes = useTakes();
  const { data, isError, refetch } = useQuery({
    queryKey: ['storageUsage', session.userId],
    queryFn: async () => ({
      bytesByCategory: mapValues(await listFilesByCategory(session), files =>
        sumBy(files, 'sizeBytes'),
      ),
      freeBytes: await getFileStore(session).getFreeBytes(),
    }),
    networkMode: 'always',
    gcTime: 0,
  });
  // A take changes category when it is uploaded, discarded or deleted.
  useEffect(() => void refetch(), [refetch, takes]);

  return {
    usage: data,
    hasFailed: isError,
    refresh: () => void refetch(),
    async clear(category) {
      await clearCategory(session, category);
      // Players must not keep the URIs of the deleted files.
      void queryClient.invalidateQueries({ queryKey: ['mediaUri'] });
      await refetch();
    },
  };
}
