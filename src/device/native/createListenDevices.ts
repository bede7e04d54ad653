import type { ListenDevices } from '../listenDevices';

export function createListenDevices(): ListenDevices {
  return {};
}
