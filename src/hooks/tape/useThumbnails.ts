import { useQuery } from '@tanstack/react-query';
import range from 'lodash/range';
import { getFileStore } from '../../services/media/mediaStores';
import type { Take } from '../../types/take';
import { useSession } from '../useServices';

const THUMBNAIL_COUNT = 7;

/** Evenly spaced frames. Empty while they load, and for a take that is not on the phone. */
export function useThumbnails({ mediaKey, durationMs }: Take): string[] {
  const session = useSession();
  const { data = [] } = useQuery({
    queryKey: ['thumbnails', mediaKey],
    async queryFn() {
      const file = await getFileStore(session).findFile(mediaKey);
      const timesMs = range(THUMBNAIL_COUNT).map(index =>
        Math.round(((index + 0.5) * durationMs) / THUMBNAIL_COUNT),
      );
      return file
        ? session.devices.videoEditor.createThumbnails(file.uri, timesMs)
        : [];
    },
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  return data;
}
