import type { StoreTransaction } from '../../../functions/src/billing/ReceiptVerifier';
import type {
  Billing,
  PurchaseResult,
  StoreProduct,
  StorePurchase,
} from '../../../src/device/billingDevices';
import type { CoreDevices } from '../../../src/device/coreDevices';
import type { ProductId } from '../../../src/types/billing';
import type { Unsubscribe } from '../../../src/types/clock';
import { createFakeTransaction } from './fakeReceipts';

const KEY_PREFIX = 'fake-billing/';

const FAKE_PRODUCTS: StoreProduct[] = [
  { id: 'pro_monthly', price: 7.99, displayPrice: '$7.99' },
  { id: 'pro_yearly', price: 59.99, displayPrice: '$59.99' },
  { id: 'voice_minutes_15', price: 1.99, displayPrice: '$1.99' },
  { id: 'voice_minutes_60', price: 5.99, displayPrice: '$5.99' },
];

function toPurchase(transaction: StoreTransaction): StorePurchase {
  return {
    productId: transaction.productId,
    receipt: JSON.stringify(transaction),
  };
}

/** A store that charges nothing, and keeps its entitlement list in key-value storage. */
export class FakeBilling implements Billing {
  readonly store = 'app-store';
  readonly legalUrls = {
    terms: 'https://cuelight.test/terms',
    privacy: 'https://cuelight.test/privacy',
  };
  /** How `purchase()` ends. `interrupted` takes the payment and never resolves. */
  outcome: PurchaseResult['status'] | 'interrupted' | 'failed' = 'purchased';
  private readonly pendingTransactions: StoreTransaction[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly devices: Pick<CoreDevices, 'storage' | 'createId'>,
  ) {}

  async products(): Promise<StoreProduct[]> {
    return FAKE_PRODUCTS;
  }

  async purchase(
    productId: ProductId,
    accountToken: string,
  ): Promise<PurchaseResult> {
    const transaction = createFakeTransaction({
      transactionId: this.devices.createId(),
      productId,
      accountToken,
      paidAt: Date.now(),
    });
    switch (this.outcome) {
      case 'failed':
        throw new Error('FakeBilling.outcome is failed');
      case 'cancelled':
        return { status: 'cancelled' };
      case 'pending':
        this.pendingTransactions.push(transaction);
        return { status: 'pending' };
      case 'interrupted':
        await this.saveTransaction(transaction);
        return new Promise(() => undefined);
      case 'purchased':
        await this.saveTransaction(transaction);
        return { status: 'purchased', purchase: toPurchase(transaction) };
    }
  }

  restore(): Promise<StorePurchase[]> {
    return this.entitlements();
  }

  async entitlements(): Promise<StorePurchase[]> {
    const { storage } = this.devices;
    const receipts = await storage.getMany(await storage.listKeys(KEY_PREFIX));
    return receipts
      .filter(receipt => receipt !== null)
      .map((receipt): StoreTransaction => JSON.parse(receipt))
      .filter(
        ({ subscription }) =>
          !subscription || Date.now() < subscription.expiresAt,
      )
      .map(toPurchase);
  }

  async finish({ receipt }: StorePurchase): Promise<void> {
    const { transactionId, subscription }: StoreTransaction =
      JSON.parse(receipt);
    if (!subscription) {
      await this.devices.storage.removeMany([KEY_PREFIX + transactionId]);
    }
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async approvePendingPurchases(): Promise<void> {
    for (const transaction of this.pendingTransactions.splice(0)) {
      await this.saveTransaction(transaction);
    }
    this.listeners.forEach(listener => listener());
  }

  private saveTransaction(transaction: StoreTransaction): Promise<void> {
    return this.devices.storage.setMany([
      [KEY_PREFIX + transaction.transactionId, JSON.stringify(transaction)],
    ]);
  }
}
