import type { BillingDevices } from '../../src/device/billingDevices';
import { FakeBilling } from '../../test/support/billing/FakeBilling';
import { createIndexedDbStorage } from './indexedDbStorage';

export function createBillingDevices(): BillingDevices {
  return {
    billing: new FakeBilling({
      storage: createIndexedDbStorage(),
      createId: () => crypto.randomUUID(),
    }),
  };
}
