import type { FeedDevices } from '../feedDevices';

export function createFeedDevices(): FeedDevices {
  return {};
}
