import { TransientError } from '../../types/errors';
import { defineAccountCollection } from '../account/accountRecords';
import type { Session, SessionModule } from '../session/Session';
import {
  isRetryable,
  queueRedemption,
  REDEEM_OPERATION_TYPE,
  redeemPurchases,
} from './purchases';

/** Ignores refusals: the phone's store account may hold another Cuelight account's purchases. */
async function redeemEntitlements(session: Session): Promise<void> {
  const { billing } = session.devices;
  if (!billing) {
    return;
  }
  const { errors } = await redeemPurchases(
    session,
    billing,
    await billing.entitlements(),
  );
  if (errors.some(isRetryable)) {
    throw new TransientError(`redeemReceipt failed: ${errors.join('; ')}`);
  }
}

async function redeemOrQueue(session: Session): Promise<void> {
  try {
    await redeemEntitlements(session);
  } catch (error) {
    if (isRetryable(error)) {
      await queueRedemption(session);
    }
  }
}

export const billingModule: SessionModule = {
  operationHandlers: { [REDEEM_OPERATION_TYPE]: redeemEntitlements },

  /** Delivers purchases that were interrupted, approved later or renewed. */
  start(session) {
    const { billing, connectivity } = session.devices;
    const account = session.store.getCollection(
      defineAccountCollection(session.userId),
    ).state;
    const redeemIfReady = (): void => {
      if (connectivity.isOnline() && account.getState().records.length > 0) {
        // The store keeps listing an unfinished purchase, so the next trigger retries it.
        redeemOrQueue(session).catch(() => undefined);
      }
    };
    const unsubscribeCallbacks = [
      billing?.subscribe(redeemIfReady),
      connectivity.subscribe(redeemIfReady),
      account.subscribe((_, previous) => {
        if (previous.records.length === 0) {
          redeemIfReady();
        }
      }),
    ];
    return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe?.());
  },
};
