import { z } from 'zod';
import { syncedRecordSchema, type RecordFields } from './records';

/** `quotas/{uid}`: private, and written only by the server. */
export const quotaSchema = syncedRecordSchema.extend({
  periodStart: z.number(),
  analysesUsed: z.number(),
  voiceSecondsUsed: z.number(),
  freeVoiceGrantUsedSeconds: z.number(),
  purchasedVoiceSeconds: z.number(),
});
export type Quota = z.infer<typeof quotaSchema>;

export function createInitialQuota(now: number): RecordFields<Quota> {
  return {
    periodStart: now,
    analysesUsed: 0,
    voiceSecondsUsed: 0,
    freeVoiceGrantUsedSeconds: 0,
    purchasedVoiceSeconds: 0,
  };
}
