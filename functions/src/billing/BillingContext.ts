import type { Store } from '../../../src/types/billing';
import type { ReceiptVerifier } from './ReceiptVerifier';

export interface BillingContext {
  /** Resolves to null when `store` is not configured. */
  loadReceiptVerifier(store: Store): Promise<ReceiptVerifier | null>;
}
