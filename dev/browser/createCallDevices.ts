import type { CallDevices } from '../../src/device/callDevices';

export function createCallDevices(): CallDevices {
  return {};
}
