import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/device/coreDevices';

/** AsyncStorage's web build uses localStorage, whose 5 MB holds only a few plays. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('cuelight', 'values');
  return {
    getMany: async storageKeys =>
      (await getMany<string | undefined>([...storageKeys], store)).map(
        value => value ?? null,
      ),
    setMany: entries =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      ),
    removeMany: storageKeys => delMany([...storageKeys], store),
    listKeys: async prefix =>
      (await keys<string>(store)).filter(key => key.startsWith(prefix)),
  };
}
