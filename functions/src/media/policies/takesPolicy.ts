import { MEGABYTE, type MediaPolicy } from './MediaPolicy';

export const takesPolicy: MediaPolicy = {
  maxSizeBytes: 2000 * MEGABYTE,
  canRead: async () => false,
};
