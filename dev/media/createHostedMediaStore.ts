import { createHttpError } from '../../src/device/media/mediaErrors';
import type {
  MediaStore,
  SignMediaUrl,
  StoredFile,
  UploadOptions,
} from '../../src/device/mediaDevices';

/** Sends `file` as the body of a PUT request, and resolves to the response's status. */
export type PutFile = (
  url: string,
  file: StoredFile,
  options: UploadOptions,
) => Promise<number>;

function assertSuccess(key: string, status: number): void {
  if (status < 200 || status >= 300) {
    throw createHttpError(key, status);
  }
}

/** A MediaStore on any HTTP host that honours the server's signed URLs. */
export function createHostedMediaStore(
  signUrl: SignMediaUrl,
  putFile: PutFile,
): MediaStore {
  return {
    async put(key, file, options) {
      const { url } = await signUrl({
        method: 'PUT',
        key,
        sizeBytes: file.sizeBytes,
      });
      if (!options.signal.aborted) {
        assertSuccess(key, await putFile(url, file, options));
      }
    },
    getUrl: async (key, ttlSeconds) =>
      (await signUrl({ method: 'GET', key, ttlSeconds })).url,
    async delete(key) {
      const { url } = await signUrl({ method: 'DELETE', key });
      assertSuccess(key, (await fetch(url, { method: 'DELETE' })).status);
    },
  };
}
