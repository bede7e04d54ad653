import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../coreDevices';

export const asyncStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = new Map(
      keys.length > 0 ? await AsyncStorage.multiGet(keys) : [],
    );
    return keys.map(key => values.get(key) ?? null);
  },
  // multiSet and multiRemove reject an empty array.
  async setMany(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async removeMany(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
  async listKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
  },
};
