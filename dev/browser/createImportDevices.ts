import type { ImportDevices } from '../../src/device/importDevices';

export function createImportDevices(): ImportDevices {
  return {};
}
