import type { ImportDevices } from '../importDevices';

export function createImportDevices(): ImportDevices {
  return {};
}
