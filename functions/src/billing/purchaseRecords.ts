import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { getAccountToken } from '../../../src/types/billing';
import {
  storeTransactionSchema,
  type StoreTransaction,
} from './ReceiptVerifier';

/** `purchases/{transactionHash}`: server only, and deleted with the account. */
export const purchaseSchema = z.object({
  userId: z.string(),
  subscriptionHash: z.string().nullable(),
  recheckAt: z.number().nullable(),
  transaction: storeTransactionSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

function hashValues(...values: (string | null)[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}

export function getTransactionHash({
  store,
  transactionId,
}: Pick<StoreTransaction, 'store' | 'transactionId'>): string {
  return hashValues('transaction', store, transactionId);
}

/** Includes `accountToken`: the App Store keeps the id when its user resubscribes in another account. */
export function getSubscriptionHash({
  store,
  subscription,
  accountToken,
}: StoreTransaction): string | null {
  return (
    subscription &&
    hashValues('subscription', store, subscription.id, accountToken)
  );
}

/** Returns the account that a transaction not seen before belongs to, or null if there is none. */
export async function findOwnerId(
  firestore: Firestore,
  transaction: Transaction,
  report: StoreTransaction,
  callerId: string | null,
): Promise<string | null> {
  if (callerId !== null && report.accountToken === getAccountToken(callerId)) {
    return callerId;
  }
  const subscriptionHash = getSubscriptionHash(report);
  if (subscriptionHash !== null) {
    const { docs } = await transaction.get(
      firestore
        .collection('purchases')
        .where('subscriptionHash', '==', subscriptionHash)
        .limit(1),
    );
    if (docs[0]) {
      return purchaseSchema.parse(docs[0].data()).userId;
    }
    // A spent subscription with no purchase had its account deleted, and its payer is still billed.
    if (
      (
        await transaction.get(
          firestore.doc(`spentReceipts/${subscriptionHash}`),
        )
      ).exists
    ) {
      return callerId;
    }
  }
  return report.accountToken === null ? callerId : null;
}
