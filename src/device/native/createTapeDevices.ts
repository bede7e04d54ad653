import type { TapeDevices } from '../tapeDevices';

export function createTapeDevices(): TapeDevices {
  return {};
}
