import type { MediaDevices } from '../../src/device/mediaDevices';

export function createMediaDevices(): MediaDevices {
  return {};
}
