import { randomUUID } from 'expo-crypto';
import type { BillingDevices } from '../../src/device/billingDevices';
import { asyncStorage } from '../../src/device/native/asyncStorage';
import { FakeBilling } from '../../test/support/billing/FakeBilling';

export function createBillingDevices(): BillingDevices {
  return {
    billing: new FakeBilling({ storage: asyncStorage, createId: randomUUID }),
  };
}
