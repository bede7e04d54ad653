import type { CallDevices } from '../../src/device/callDevices';
import { browserCallMedia } from './calls/browserCallMedia';

export function createCallDevices(): CallDevices {
  return { loadCallMedia: async () => browserCallMedia };
}
