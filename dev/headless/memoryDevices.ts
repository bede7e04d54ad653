import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type {
  Connectivity,
  KeyValueStorage,
} from '../../src/device/coreDevices';
import type { Devices } from '../../src/device/Devices';
import { systemClock } from '../../src/device/systemClock';

export function createMemoryStorage(
  values: Map<string, string> = new Map(),
): KeyValueStorage {
  return {
    getMany: async keys => keys.map(key => values.get(key) ?? null),
    setMany: async entries =>
      entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    listKeys: async prefix =>
      [...values.keys()].filter(key => key.startsWith(prefix)),
  };
}

export function createManualConnectivity(): Connectivity & {
  setOnline(isOnline: boolean): void;
} {
  const state = createStore<boolean>(() => true);
  return {
    isOnline: state.getState,
    subscribe: state.subscribe,
    setOnline: isOnline => state.setState(isOnline),
  };
}

/** The devices that storage and sync need in Node. Pass any other that the code under use calls. */
export function createMemoryDevices(overrides: Partial<Devices> = {}): Devices {
  const devices: Partial<Devices> = {
    storage: createMemoryStorage(),
    connectivity: createManualConnectivity(),
    clock: systemClock,
    createId: () => randomUUID(),
    ...overrides,
  };
  return devices as Devices;
}
