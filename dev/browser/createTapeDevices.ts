import type { TapeDevices } from '../../src/device/tapeDevices';

export function createTapeDevices(): TapeDevices {
  return {};
}
