import memoize from 'lodash/memoize';
import type { FileStore, MediaDevices } from '../../src/device/mediaDevices';
import { BlobFileStore } from '../media/BlobFileStore';
import {
  createHostedMediaStore,
  type PutFile,
} from '../media/createHostedMediaStore';

function createMemoryFileStore(): FileStore {
  const blobs = new Map<string, Blob>();
  return new BlobFileStore({
    getBlob: async key => blobs.get(key),
    setBlob: async (key, blob) => blobs.set(key, blob),
    deleteBlob: async key => blobs.delete(key),
    listKeys: async () => [...blobs.keys()],
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
  });
}

const putFile: PutFile = async (url, { uri }, { signal }) => {
  const body = await (await fetch(uri)).blob();
  return (await fetch(url, { method: 'PUT', body, signal })).status;
};

/** Files in memory, and a MediaStore on the stack's media host. */
export function createMemoryMediaDevices(): Pick<
  MediaDevices,
  'openFileStore' | 'openMediaStore'
> {
  return {
    openFileStore: memoize((_userId: string) => createMemoryFileStore()),
    openMediaStore: signUrl => createHostedMediaStore(signUrl, putFile),
  };
}
