import { z } from 'zod';
import { productIdSchema } from '../../../../src/types/billing';

/** JWSTransactionDecodedPayload. */
export const transactionInfoSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: productIdSchema,
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.string().optional(),
  quantity: z.int().positive().default(1),
  purchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: z.number(),
});

/** JWSRenewalInfoDecodedPayload. */
export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

/** The body that App Store Server Notifications V2 posts. */
export const notificationBodySchema = z.object({ signedPayload: z.string() });

/** responseBodyV2DecodedPayload. */
export const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** The response of Get All Subscription Statuses. */
export const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});
