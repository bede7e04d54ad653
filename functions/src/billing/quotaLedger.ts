import type { Transaction } from 'firebase-admin/firestore';
import { accountSchema, type Account } from '../../../src/types/account';
import {
  getBillableSeconds,
  getPlanStatus,
  type PlanStatus,
} from '../../../src/types/plans';
import { quotaSchema, type QuotaFields } from '../../../src/types/quota';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';

/** One account's plan and quota inside one transaction. */
export interface QuotaLedger {
  account: Account;
  /** Reflects every earlier `updateQuota` of this ledger. */
  getStatus(): PlanStatus;
  updateQuota(fields: Partial<QuotaFields>): void;
}

/** Reads in `transaction`, so call it before that transaction's first write. */
export async function readQuotaLedger(
  { firestore, now }: CoreContext,
  transaction: Transaction,
  userId: string,
): Promise<QuotaLedger> {
  const quotaReference = firestore.doc(`quotas/${userId}`);
  const [accountSnapshot, quotaSnapshot] = await Promise.all([
    transaction.get(firestore.doc(`users/${userId}`)),
    transaction.get(quotaReference),
  ]);
  const account = parseSnapshot(accountSnapshot, accountSchema);
  const quota = parseSnapshot(quotaSnapshot, quotaSchema);
  if (!account || !quota) {
    throw new Error(`users/${userId} or quotas/${userId} does not exist`);
  }
  const readAt = now();
  return {
    account,
    getStatus: () => getPlanStatus(account, quota, readAt),
    updateQuota(fields) {
      Object.assign(quota, fields);
      transaction.update(quotaReference, addTimestamp(fields));
    },
  };
}

/** Adds usage to Free's lifetime counters, or to Pro's counters of the current period. */
function getUsageFields(
  { period, analyses, voice }: PlanStatus,
  { analysisCount = 0, voiceSeconds = 0 },
): Partial<QuotaFields> {
  const analysesUsed = analyses.limit - analyses.remaining + analysisCount;
  const voiceSecondsUsed =
    voice.limitSeconds - voice.allowanceSeconds + voiceSeconds;
  return period
    ? { periodStart: period.start, analysesUsed, voiceSecondsUsed }
    : {
        freeAnalysesUsed: analysesUsed,
        freeVoiceGrantUsedSeconds: voiceSecondsUsed,
      };
}

/** The caller refuses first, with `getAnalysisRefusal`. */
export function spendAnalysis(ledger: QuotaLedger): void {
  const status = ledger.getStatus();
  if (status.analyses.remaining === 0) {
    throw new Error(`quotas/${ledger.account.id} has no remaining analysis`);
  }
  ledger.updateQuota(getUsageFields(status, { analysisCount: 1 }));
}

/** Charges the allowance, then purchased seconds, and at most what is left. Returns the seconds charged. */
export function spendVoiceTime(
  ledger: QuotaLedger,
  durationMs: number,
): number {
  const status = ledger.getStatus();
  const { allowanceSeconds, purchasedSeconds, remainingSeconds } = status.voice;
  const chargedSeconds = Math.min(
    getBillableSeconds(durationMs),
    remainingSeconds,
  );
  const allowanceCharge = Math.min(chargedSeconds, allowanceSeconds);
  ledger.updateQuota({
    ...getUsageFields(status, { voiceSeconds: allowanceCharge }),
    purchasedVoiceSeconds:
      purchasedSeconds - (chargedSeconds - allowanceCharge),
  });
  return chargedSeconds;
}
