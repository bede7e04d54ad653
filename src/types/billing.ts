import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { defineCallable } from './callable';

export const storeSchema = z.enum(['app-store', 'google-play']);
export type Store = z.infer<typeof storeSchema>;

/** The same ids are registered in both stores. */
export const productIdSchema = z.enum([
  'pro_monthly',
  'pro_yearly',
  'voice_minutes_15',
  'voice_minutes_60',
]);
export type ProductId = z.infer<typeof productIdSchema>;

/** A subscription has a `monthCount` above 0; a consumable has `voiceSeconds` above 0. */
export const PRODUCTS: Record<
  ProductId,
  { monthCount: number; voiceSeconds: number }
> = {
  pro_monthly: { monthCount: 1, voiceSeconds: 0 },
  pro_yearly: { monthCount: 12, voiceSeconds: 0 },
  voice_minutes_15: { monthCount: 0, voiceSeconds: 15 * 60 },
  voice_minutes_60: { monthCount: 0, voiceSeconds: 60 * 60 },
};

export function isSubscription(productId: ProductId): boolean {
  return PRODUCTS[productId].monthCount > 0;
}

// The stores keep tokens derived from this value, so it never changes.
const ACCOUNT_TOKEN_NAMESPACE = '6f1d0c52-8b3e-4a77-9c41-d25e7ab90f13';

/** The UUID that ties a store purchase to one account without disclosing `userId`. */
export function getAccountToken(userId: string): string {
  return createNameBasedUuid(userId, ACCOUNT_TOKEN_NAMESPACE);
}

/** `ended` is a purchase that has expired or was refunded. */
const redemptionStatusSchema = z.enum(['granted', 'pending', 'ended']);
export type RedemptionStatus = z.infer<typeof redemptionStatusSchema>;

const MAX_RECEIPT_LENGTH = 20000;

export const redeemReceiptCallable = defineCallable({
  name: 'redeemReceipt',
  request: z.object({
    store: storeSchema,
    productId: productIdSchema,
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  response: z.object({ status: redemptionStatusSchema }),
  refusals: {
    'billing-unavailable':
      "Cuelight can't confirm purchases right now. Yours is kept, and is tried again each time you open the app.",
    'invalid-receipt':
      "The store didn't confirm this purchase. If you were charged, try Restore purchases.",
    'other-account':
      'This purchase belongs to another Cuelight account. Sign in to that account to use it.',
    'already-used':
      'This purchase was refunded, or was used by an account that has been deleted.',
  },
});
