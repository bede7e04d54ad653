import type { ProductId, Store } from '../types/billing';
import type { Unsubscribe } from '../types/clock';

export interface StoreProduct {
  id: ProductId;
  /** In the storefront's currency; used only to compare products. */
  price: number;
  /** The store's own localized text, such as "4,99 €". */
  displayPrice: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' };

/** The app store's billing. docs/plans-and-billing.md specifies an adapter. */
export interface Billing {
  readonly store: Store;
  /** The pages that the store listing names, which the paywall must link to. */
  readonly legalUrls: { terms: string; privacy: string };
  products(): Promise<StoreProduct[]>;
  /** Attaches `accountToken` to the purchase, and does not finish it. */
  purchase(id: ProductId, accountToken: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask for a password, then returns `entitlements()`. */
  restore(): Promise<StorePurchase[]>;
  /** Active subscriptions, and every paid purchase that is not finished. Never prompts. */
  entitlements(): Promise<StorePurchase[]>;
  /** Tells the store that the purchase was delivered. Idempotent. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when `entitlements()` may have changed outside `purchase()`. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface BillingDevices {
  /** Null when the build has no store adapter. */
  billing: Billing | null;
}
