import type { BillingContext } from '../../functions/src/billing/BillingContext';

export function createBillingContext(): BillingContext {
  return {};
}
