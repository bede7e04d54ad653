import {
  InvalidReceiptError,
  storeTransactionSchema,
  type ReceiptVerifier,
  type StoreTransaction,
} from '../../../functions/src/billing/ReceiptVerifier';
import {
  isSubscription,
  PRODUCTS,
  type ProductId,
} from '../../../src/types/billing';
import { addUtcMonths } from '../../../src/types/plans';

interface FakePayment {
  transactionId: string;
  productId: ProductId;
  accountToken: string;
  paidAt: number;
}

export function createFakeTransaction({
  paidAt,
  ...payment
}: FakePayment): StoreTransaction {
  const { productId, transactionId } = payment;
  const expiresAt = addUtcMonths(paidAt, PRODUCTS[productId].monthCount);
  return {
    ...payment,
    store: 'app-store',
    quantity: 1,
    isSandbox: true,
    paymentState: 'paid',
    reportedAt: paidAt,
    subscription: isSubscription(productId)
      ? { id: transactionId, startedAt: paidAt, expiresAt }
      : null,
    renewal: isSubscription(productId)
      ? { willRenew: true, graceEndsAt: null }
      : null,
  };
}

/** Accepts FakeBilling's receipts, each of which is a transaction as unsigned JSON. */
export const fakeVerifier: ReceiptVerifier = {
  async verifyReceipt(_productId, receipt) {
    try {
      return storeTransactionSchema.parse(JSON.parse(receipt));
    } catch (error) {
      throw new InvalidReceiptError(String(error));
    }
  },
  readNotification: async () => null,
  fetchSubscription: async () => null,
};
