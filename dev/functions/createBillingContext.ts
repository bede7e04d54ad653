import type { BillingContext } from '../../functions/src/billing/BillingContext';
import { fakeVerifier } from '../../test/support/billing/fakeReceipts';

export function createBillingContext(): BillingContext {
  return { loadReceiptVerifier: async () => fakeVerifier };
}
