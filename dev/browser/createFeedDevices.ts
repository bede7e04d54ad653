import type { FeedDevices } from '../../src/device/feedDevices';

export function createFeedDevices(): FeedDevices {
  return {};
}
