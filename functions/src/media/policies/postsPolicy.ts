import { MEGABYTE, type MediaPolicy } from './MediaPolicy';

export const postsPolicy: MediaPolicy = {
  maxSizeBytes: 500 * MEGABYTE,
  canRead: async () => false,
};
