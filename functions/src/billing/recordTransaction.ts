import type { Transaction } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import {
  getPaidVoiceSeconds,
  getProTerm,
  getRecheckTime,
  isEntitledAt,
  mergeReports,
} from './entitlements';
import {
  findOwnerId,
  getSubscriptionHash,
  getTransactionHash,
  purchaseSchema,
  type Purchase,
} from './purchaseRecords';
import { readQuotaLedger, type QuotaLedger } from './quotaLedger';
import type { StoreTransaction } from './ReceiptVerifier';

type RecordOutcome = 'granted' | 'ended' | 'other-account' | 'already-used';

/** Derives the plan from all of the account's purchases, so the order of reports does not matter. */
async function updatePlan(
  { firestore, now }: CoreContext,
  transaction: Transaction,
  ledger: QuotaLedger,
  report: StoreTransaction,
): Promise<void> {
  const userId = ledger.account.id;
  const { docs } = await transaction.get(
    firestore.collection('purchases').where('userId', '==', userId),
  );
  const otherReports = docs
    .filter(({ id }) => id !== getTransactionHash(report))
    .map(snapshot => purchaseSchema.parse(snapshot.data()).transaction);
  const term = getProTerm([report, ...otherReports]);
  transaction.update(
    firestore.doc(`users/${userId}`),
    addTimestamp({
      plan: term && now() < term.expiresAt ? 'pro' : 'free',
      proRenewsAt: term?.expiresAt ?? null,
    }),
  );
  ledger.updateQuota({
    proStartedAt: term?.startedAt ?? null,
    subscription: term && {
      store: term.transaction.store,
      productId: term.transaction.productId,
      willRenew: term.transaction.renewal?.willRenew ?? null,
    },
  });
}

/**
 * Applies a verified report to its account, idempotently. `callerId` is the
 * user who presented the receipt, or null when the store sent the report.
 */
export function recordTransaction(
  context: CoreContext,
  report: StoreTransaction,
  callerId: string | null,
): Promise<RecordOutcome> {
  const { firestore, now } = context;
  const transactionHash = getTransactionHash(report);
  const subscriptionHash = getSubscriptionHash(report);
  const purchaseReference = firestore.doc(`purchases/${transactionHash}`);
  const spentReference = firestore.doc(`spentReceipts/${transactionHash}`);

  return firestore.runTransaction(async transaction => {
    const stored = parseSnapshot(
      await transaction.get(purchaseReference),
      purchaseSchema,
    );
    if (!stored && (await transaction.get(spentReference)).exists) {
      return 'already-used';
    }
    const userId =
      stored?.userId ??
      (await findOwnerId(firestore, transaction, report, callerId));
    if (userId === null || (callerId !== null && callerId !== userId)) {
      return 'other-account';
    }
    const accountSnapshot = await transaction.get(
      firestore.doc(`users/${userId}`),
    );
    if (accountSnapshot.get('status') !== 'active') {
      return 'already-used';
    }

    const merged = mergeReports(stored?.transaction, report);
    const ledger = await readQuotaLedger(context, transaction, userId);
    if (merged.subscription) {
      await updatePlan(context, transaction, ledger, merged);
    } else {
      const addedSeconds =
        getPaidVoiceSeconds(merged) - getPaidVoiceSeconds(stored?.transaction);
      const { purchasedSeconds } = ledger.getStatus().voice;
      ledger.updateQuota({
        purchasedVoiceSeconds: Math.max(0, purchasedSeconds + addedSeconds),
      });
    }
    transaction.set(purchaseReference, {
      userId,
      subscriptionHash,
      recheckAt: getRecheckTime(merged, now()),
      transaction: merged,
    } satisfies Purchase);
    for (const hash of compact([transactionHash, subscriptionHash])) {
      transaction.set(firestore.doc(`spentReceipts/${hash}`), {});
    }
    return isEntitledAt(merged, now()) ? 'granted' : 'ended';
  });
}
