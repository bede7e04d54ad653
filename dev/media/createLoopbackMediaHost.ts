import type { MediaHost } from '../../functions/src/media/MediaContext';
import { createSignedUrl } from './signedUrls';

const DELETE_TTL_MS = 60000;

/** The functions' client of the development media server at `origin`. */
export function createLoopbackMediaHost(origin: string): MediaHost {
  const sendDelete = async (path: string): Promise<void> => {
    const method = 'DELETE';
    const url = createSignedUrl(origin, {
      method,
      path,
      expiresAt: Date.now() + DELETE_TTL_MS,
      sizeBytes: 0,
    });
    const { ok, status } = await fetch(url, { method });
    if (!ok) {
      throw new Error(`DELETE ${path} returned status ${status}`);
    }
  };
  return {
    signUrl: async ({ key, ...grant }) =>
      createSignedUrl(origin, {
        sizeBytes: 0,
        ...grant,
        path: `/files/${key}`,
      }),
    deleteKey: key => sendDelete(`/files/${key}`),
    deleteByPrefix: keyPrefix => sendDelete(`/prefixes/${keyPrefix}`),
  };
}
