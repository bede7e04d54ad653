import { z } from 'zod';
import { productIdSchema } from '../../../../src/types/billing';

const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export const PURCHASE_STATE = {
  purchased: 0,
  canceled: 1,
  pending: 2,
} as const;
export const TEST_PURCHASE_TYPE = 0;
export const VOIDED_SUBSCRIPTION_TYPE = 1;

/** ProductPurchase, from purchases.products.get. */
export const productPurchaseSchema = z.object({
  productId: z.string().optional(),
  purchaseState: z.enum(PURCHASE_STATE),
  purchaseType: z.number().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

/** SubscriptionPurchaseV2, from purchases.subscriptionsv2.get. */
export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  startTime: timestampSchema.optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: productIdSchema,
      /** Absent on an item that the user does not own yet. */
      expiryTime: timestampSchema.optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    }),
  ),
});

/** DeveloperNotification, from Pub/Sub. */
export const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z
    .object({
      purchaseToken: z.string(),
      orderId: z.string(),
      productType: z.number(),
    })
    .optional(),
});
