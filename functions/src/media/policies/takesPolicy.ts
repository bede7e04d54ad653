import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

export const takesPolicy: MediaPolicy = {
  maxSizeBytes: 2000 * MEBIBYTE,
  uploadRateLimit: 'uploadTake',
  canRead: async () => false,
};
