import type { BillingDevices } from '../../src/device/billingDevices';

export function createBillingDevices(): BillingDevices {
  return {};
}
