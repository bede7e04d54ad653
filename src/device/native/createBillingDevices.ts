import type { BillingDevices } from '../billingDevices';

export function createBillingDevices(): BillingDevices {
  return { billing: null };
}
