import { MEGABYTE, type MediaPolicy } from './MediaPolicy';

export const avatarsPolicy: MediaPolicy = {
  maxSizeBytes: 10 * MEGABYTE,
  canRead: async () => true,
};
