import type { MediaDevices } from '../../src/device/mediaDevices';
import { createLocalMediaStore } from './createLocalMediaStore';

export function createMediaDevices(): Pick<MediaDevices, 'openMediaStore'> {
  return { openMediaStore: createLocalMediaStore };
}
