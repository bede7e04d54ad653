import type { TroupeDevices } from '../../src/device/troupeDevices';

export function createTroupeDevices(): TroupeDevices {
  return {};
}
