import type { CallDevices } from '../callDevices';

export function createCallDevices(): CallDevices {
  return {};
}
