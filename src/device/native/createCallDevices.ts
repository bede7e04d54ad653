import type { CallDevices } from '../callDevices';

export function createCallDevices(): CallDevices {
  return {
    loadCallMedia: async () => (await import('./calls/callMedia')).callMedia,
  };
}
