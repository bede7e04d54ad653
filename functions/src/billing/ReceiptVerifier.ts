import { z } from 'zod';
import {
  productIdSchema,
  storeSchema,
  type ProductId,
} from '../../../src/types/billing';

/** One payment as a store reports it. Each renewal is a transaction of its own. */
export const storeTransactionSchema = z.object({
  store: storeSchema,
  transactionId: z.string(),
  productId: productIdSchema,
  quantity: z.number(),
  /** Null for a purchase made outside the app, such as a redeemed offer code. */
  accountToken: z.string().nullable(),
  isSandbox: z.boolean(),
  paymentState: z.enum(['paid', 'refunded', 'refund-reversed']),
  /** When the store stated these values; a report older than the stored one is ignored. */
  reportedAt: z.number(),
  /** Null for a consumable. */
  subscription: z
    .object({
      /** The same for every renewal. */
      id: z.string(),
      startedAt: z.number(),
      expiresAt: z.number(),
    })
    .nullable(),
  /** Null when the report has no renewal information. */
  renewal: z
    .object({ willRenew: z.boolean(), graceEndsAt: z.number().nullable() })
    .nullable(),
});
export type StoreTransaction = z.infer<typeof storeTransactionSchema>;

export type StoreEvent =
  | { type: 'transaction'; transaction: StoreTransaction }
  | { type: 'refund'; transactionId: string; reportedAt: number };

/** Input that no retry can make valid. Any other verifier error is transient. */
export class InvalidReceiptError extends Error {}

export interface ReceiptVerifier {
  /** Resolves to null while the payment is pending. */
  verifyReceipt(
    productId: ProductId,
    receipt: string,
  ): Promise<StoreTransaction | null>;
  /** Resolves to null for a notification that changes no purchase. */
  readNotification(notification: unknown): Promise<StoreEvent | null>;
  /** Resolves to the subscription's latest transaction, or null if it cannot be looked up. */
  fetchSubscription(
    subscriptionId: string,
    isSandbox: boolean,
  ): Promise<StoreTransaction | null>;
}

export function parseStoreData<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
): Value {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new InvalidReceiptError(z.prettifyError(result.error));
  }
  return result.data;
}

export function assertReceipt(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new InvalidReceiptError(message);
  }
}
