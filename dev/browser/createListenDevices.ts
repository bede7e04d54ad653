import type { ListenDevices } from '../../src/device/listenDevices';

export function createListenDevices(): ListenDevices {
  return {};
}
