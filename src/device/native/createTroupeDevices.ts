import type { TroupeDevices } from '../troupeDevices';

export function createTroupeDevices(): TroupeDevices {
  return {};
}
