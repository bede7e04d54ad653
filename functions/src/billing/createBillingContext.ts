import type { BillingContext } from './BillingContext';

export function createBillingContext(): BillingContext {
  return {};
}
