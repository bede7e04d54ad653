import { z } from 'zod';
import { productIdSchema, storeSchema } from './billing';
import { syncedRecordSchema, type RecordFields } from './records';

/** `quotas/{uid}`: private, and written only by the server. */
export const quotaSchema = syncedRecordSchema.extend({
  /** Start of the latest unbroken Pro term; its monthly periods count from here. */
  proStartedAt: z.number().nullable().default(null),
  /** Start of the Pro period that `analysesUsed` and `voiceSecondsUsed` belong to. */
  periodStart: z.number(),
  analysesUsed: z.number(),
  voiceSecondsUsed: z.number(),
  freeAnalysesUsed: z.number().default(0),
  freeVoiceGrantUsedSeconds: z.number(),
  /** The unspent balance. */
  purchasedVoiceSeconds: z.number(),
  /** The latest subscription, kept after it lapses. `willRenew` is null until the store reports it. */
  subscription: z
    .object({
      store: storeSchema,
      productId: productIdSchema,
      willRenew: z.boolean().nullable(),
    })
    .nullable()
    .default(null),
});
export type Quota = z.infer<typeof quotaSchema>;
export type QuotaFields = RecordFields<Quota>;

export function createInitialQuota(now: number): QuotaFields {
  return {
    proStartedAt: null,
    periodStart: now,
    analysesUsed: 0,
    voiceSecondsUsed: 0,
    freeAnalysesUsed: 0,
    freeVoiceGrantUsedSeconds: 0,
    purchasedVoiceSeconds: 0,
    subscription: null,
  };
}
