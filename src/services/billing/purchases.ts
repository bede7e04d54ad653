import type { Billing, StorePurchase } from '../../device/billingDevices';
import {
  getAccountToken,
  redeemReceiptCallable,
  type ProductId,
  type RedemptionStatus,
} from '../../types/billing';
import { AppError, hasErrorCode, TransientError } from '../../types/errors';
import {
  defineAccountCollection,
  defineQuotaCollection,
} from '../account/accountRecords';
import type { Session } from '../session/Session';
import { createPatch } from '../sync/operations';

export const REDEEM_OPERATION_TYPE = 'redeemEntitlements';

/** `queued` is a paid purchase that is granted once the server can be reached. */
export type PurchaseOutcome = RedemptionStatus | 'cancelled' | 'queued';

function throwStoreError(error: unknown): never {
  throw new AppError(
    'store-failed',
    `Billing rejected: ${String(error)}`,
    "The store couldn't complete that. Check your connection and try again.",
  );
}

export function isRetryable(error: unknown): boolean {
  return error instanceof TransientError || hasErrorCode(error, 'rate-limited');
}

/** Finishes the purchase only after the server has recorded it, so an interruption loses nothing. */
async function redeemPurchase(
  { userId, backend, store }: Session,
  billing: Billing,
  purchase: StorePurchase,
): Promise<RedemptionStatus> {
  // If finish() fails, entitlements() lists the purchase again at the next start.
  const finishPurchase = (): Promise<void> =>
    billing.finish(purchase).catch(() => undefined);
  const { status } = await backend
    .call(redeemReceiptCallable, { store: billing.store, ...purchase })
    .catch(async (error: unknown) => {
      if (hasErrorCode(error, 'already-used')) {
        await finishPurchase();
      }
      throw error;
    });
  if (status !== 'pending') {
    await finishPurchase();
    await store.refreshDocuments([
      createPatch(defineAccountCollection(userId), userId, {}),
      createPatch(defineQuotaCollection(userId), userId, {}),
    ]);
  }
  return status;
}

/** One refused purchase does not stop the others. */
export async function redeemPurchases(
  session: Session,
  billing: Billing,
  purchases: readonly StorePurchase[],
): Promise<{ statuses: RedemptionStatus[]; errors: unknown[] }> {
  const statuses: RedemptionStatus[] = [];
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    try {
      statuses.push(await redeemPurchase(session, billing, purchase));
    } catch (error) {
      errors.push(error);
    }
  }
  return { statuses, errors };
}

/** Has the outbox redeem the store's entitlements, with its retries. */
export async function queueRedemption({ outbox }: Session): Promise<void> {
  await outbox.enqueue({
    type: REDEEM_OPERATION_TYPE,
    queue: 'billing',
    replacementKey: REDEEM_OPERATION_TYPE,
    summary: 'Add your purchase',
    payload: null,
    patches: [],
  });
}

export async function buyProduct(
  session: Session,
  billing: Billing,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const result = await billing
    .purchase(productId, getAccountToken(session.userId))
    .catch(throwStoreError);
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    return await redeemPurchase(session, billing, result.purchase);
  } catch (error) {
    if (!isRetryable(error)) {
      throw error;
    }
    await queueRedemption(session);
    return 'queued';
  }
}

/** Resolves to whether the store holds a purchase that this account now has. */
export async function restorePurchases(
  session: Session,
  billing: Billing,
): Promise<boolean> {
  const purchases = await billing.restore().catch(throwStoreError);
  const { statuses, errors } = await redeemPurchases(
    session,
    billing,
    purchases,
  );
  const isRestored = statuses.includes('granted');
  if (!isRestored && errors.length > 0) {
    throw errors[0];
  }
  return isRestored;
}
