import type { MediaDevices } from '../../src/device/mediaDevices';

export function createMediaDevices(): Pick<MediaDevices, 'openMediaStore'> {
  return { openMediaStore: null };
}
