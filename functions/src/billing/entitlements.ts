import { millisecondsInDay } from 'date-fns/constants';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import { PRODUCTS } from '../../../src/types/billing';
import type { StoreTransaction } from './ReceiptVerifier';

/** A renewal that is paid up to this late continues the Pro term instead of starting one. */
const MAX_RENEWAL_GAP_MS = millisecondsInDay;
const ACTIVE_RECHECK_INTERVAL_MS = 7 * millisecondsInDay;
/** Both stores stop retrying a failed renewal within 60 days. */
const BILLING_RETRY_WINDOW_MS = 60 * millisecondsInDay;

interface ProTerm {
  startedAt: number;
  expiresAt: number;
  /** The transaction that pays up to `expiresAt`. */
  transaction: StoreTransaction;
}

/** Combines a new report of a transaction with the stored one. Only a reversal undoes a refund. */
export function mergeReports(
  stored: StoreTransaction | undefined,
  report: StoreTransaction,
): StoreTransaction {
  if (!stored) {
    return report;
  }
  const [older, newer] =
    report.reportedAt < stored.reportedAt ? [report, stored] : [stored, report];
  return {
    ...newer,
    paymentState:
      newer.paymentState === 'paid' ? older.paymentState : newer.paymentState,
    renewal: newer.renewal ?? older.renewal,
  };
}

export function getPaidVoiceSeconds(
  transaction: StoreTransaction | undefined,
): number {
  return transaction && transaction.paymentState !== 'refunded'
    ? PRODUCTS[transaction.productId].voiceSeconds * transaction.quantity
    : 0;
}

function getPaidTerm(transaction: StoreTransaction): ProTerm | null {
  const { subscription, renewal, paymentState } = transaction;
  if (!subscription || paymentState === 'refunded') {
    return null;
  }
  return {
    startedAt: subscription.startedAt,
    expiresAt: Math.max(subscription.expiresAt, renewal?.graceEndsAt ?? 0),
    transaction,
  };
}

export function isEntitledAt(
  transaction: StoreTransaction,
  now: number,
): boolean {
  const term = getPaidTerm(transaction);
  return term ? now < term.expiresAt : getPaidVoiceSeconds(transaction) > 0;
}

/** Joins consecutive payments into the latest unbroken term, which may have expired. */
export function getProTerm(
  transactions: readonly StoreTransaction[],
): ProTerm | null {
  const terms = transactions.flatMap(
    transaction => getPaidTerm(transaction) ?? [],
  );
  const latestTerm = maxBy(terms, 'expiresAt');
  if (!latestTerm) {
    return null;
  }
  let { startedAt } = latestTerm;
  for (const term of orderBy(terms, 'expiresAt', 'desc')) {
    if (term.expiresAt + MAX_RENEWAL_GAP_MS >= startedAt) {
      startedAt = Math.min(startedAt, term.startedAt);
    }
  }
  return { ...latestTerm, startedAt };
}

/** Weekly and at expiry, then daily while the store may still collect a renewal. */
export function getRecheckTime(
  { subscription }: StoreTransaction,
  now: number,
): number | null {
  if (!subscription || now > subscription.expiresAt + BILLING_RETRY_WINDOW_MS) {
    return null;
  }
  return now < subscription.expiresAt
    ? Math.min(subscription.expiresAt, now + ACTIVE_RECHECK_INTERVAL_MS)
    : now + millisecondsInDay;
}
