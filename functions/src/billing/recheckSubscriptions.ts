import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/v2/scheduler';
import chunk from 'lodash/chunk';
import type { CoreContext } from '../shared/CoreContext';
import type { BillingContext } from './BillingContext';
import { purchaseSchema } from './purchaseRecords';
import { InvalidReceiptError, type StoreTransaction } from './ReceiptVerifier';
import { recordTransaction } from './recordTransaction';

const MAX_PURCHASES_PER_RUN = 1000;
const CONCURRENT_LOOKUP_COUNT = 10;

async function fetchLatestReport(
  { loadReceiptVerifier }: BillingContext,
  { store, subscription, isSandbox }: StoreTransaction,
): Promise<StoreTransaction | null> {
  const verifier = await loadReceiptVerifier(store);
  if (!verifier || !subscription) {
    return null;
  }
  try {
    return await verifier.fetchSubscription(subscription.id, isSandbox);
  } catch (error) {
    if (error instanceof InvalidReceiptError) {
      return null;
    }
    throw error;
  }
}

async function recheckPurchase(
  context: CoreContext & BillingContext,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const stored = purchaseSchema.parse(snapshot.data()).transaction;
  // Recording the stored report again still ends a lapsed plan and sets the next recheckAt.
  const report = (await fetchLatestReport(context, stored)) ?? stored;
  const outcome = await recordTransaction(context, report, null);
  if (
    report.transactionId !== stored.transactionId ||
    outcome === 'already-used'
  ) {
    await snapshot.ref.update({ recheckAt: null });
  }
}

/** Catches the renewals, lapses and refunds whose notification never arrived. */
export function createRecheckSubscriptions(
  context: CoreContext & BillingContext,
): ScheduleFunction {
  return onSchedule(
    { schedule: 'every 60 minutes', timeoutSeconds: 540 },
    async () => {
      const { docs } = await context.firestore
        .collection('purchases')
        .where('recheckAt', '<=', context.now())
        .limit(MAX_PURCHASES_PER_RUN)
        .get();
      for (const snapshots of chunk(docs, CONCURRENT_LOOKUP_COUNT)) {
        await Promise.all(
          snapshots.map(snapshot =>
            recheckPurchase(context, snapshot).catch((error: unknown) =>
              logger.error(`Re-check of ${snapshot.ref.path} failed`, error),
            ),
          ),
        );
      }
    },
  );
}
