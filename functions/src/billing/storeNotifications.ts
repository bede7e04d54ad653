import * as logger from 'firebase-functions/logger';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onMessagePublished } from 'firebase-functions/v2/pubsub';
import type { Store } from '../../../src/types/billing';
import type { CoreContext } from '../shared/CoreContext';
import { parseSnapshot } from '../shared/documents';
import type { BillingContext } from './BillingContext';
import { getTransactionHash, purchaseSchema } from './purchaseRecords';
import { InvalidReceiptError, type StoreEvent } from './ReceiptVerifier';
import { recordTransaction } from './recordTransaction';

const PLAY_NOTIFICATION_TOPIC = 'play-billing';

/** The App Store resends a notification after any status but 2xx. */
const HTTP_STATUSES = { applied: 200, invalid: 400, unconfigured: 503 };

async function recordRefund(
  context: CoreContext,
  store: Store,
  { transactionId, reportedAt }: StoreEvent & { type: 'refund' },
): Promise<void> {
  const hash = getTransactionHash({ store, transactionId });
  // Written first, so that a receipt which was signed before the refund cannot be redeemed after it.
  await context.firestore.doc(`spentReceipts/${hash}`).set({});
  const stored = parseSnapshot(
    await context.firestore.doc(`purchases/${hash}`).get(),
    purchaseSchema,
  );
  if (stored) {
    await recordTransaction(
      context,
      { ...stored.transaction, paymentState: 'refunded', reportedAt },
      null,
    );
  }
}

async function applyNotification(
  context: CoreContext & BillingContext,
  store: Store,
  notification: unknown,
): Promise<keyof typeof HTTP_STATUSES> {
  const verifier = await context.loadReceiptVerifier(store);
  if (!verifier) {
    logger.warn(`No verifier is configured for a notification from ${store}`);
    return 'unconfigured';
  }
  try {
    const event = await verifier.readNotification(notification);
    if (event?.type === 'refund') {
      await recordRefund(context, store, event);
    } else if (event) {
      await recordTransaction(context, event.transaction, null);
    }
    return 'applied';
  } catch (error) {
    if (!(error instanceof InvalidReceiptError)) {
      throw error;
    }
    logger.warn(`Invalid notification from ${store}: ${error.message}`);
    return 'invalid';
  }
}

export function createAppStoreNotificationHandler(
  context: CoreContext & BillingContext,
): HttpsFunction {
  return onRequest(async (request, response) => {
    const result = await applyNotification(context, 'app-store', request.body);
    response.sendStatus(HTTP_STATUSES[result]);
  });
}

/** Pub/Sub's access control authenticates the sender. */
export function createPlayNotificationHandler(
  context: CoreContext & BillingContext,
): ReturnType<typeof onMessagePublished<unknown>> {
  return onMessagePublished<unknown>(
    { topic: PLAY_NOTIFICATION_TOPIC, retry: true },
    event => applyNotification(context, 'google-play', event.data.message.json),
  );
}
