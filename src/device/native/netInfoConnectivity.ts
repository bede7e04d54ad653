import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../coreDevices';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability probe contacts a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const state = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) =>
    state.setState(isConnected !== false),
  );
  return { isOnline: state.getState, subscribe: state.subscribe };
}
