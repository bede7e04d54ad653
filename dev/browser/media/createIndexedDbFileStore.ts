import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../../src/device/mediaDevices';
import { BlobFileStore } from '../../media/BlobFileStore';

export function createIndexedDbFileStore(userId: string): FileStore {
  const store = createStore(`cuelight-files-${userId}`, 'files');
  return new BlobFileStore({
    getBlob: key => get<Blob>(key, store),
    setBlob: (key, blob) => set(key, blob, store),
    deleteBlob: key => del(key, store),
    listKeys: () => keys<string>(store),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  });
}
