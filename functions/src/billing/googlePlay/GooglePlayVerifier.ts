import maxBy from 'lodash/maxBy';
import { isSubscription, type ProductId } from '../../../../src/types/billing';
import { fetchStoreJson } from '../fetchStoreJson';
import {
  assertReceipt,
  parseStoreData,
  type ReceiptVerifier,
  type StoreEvent,
  type StoreTransaction,
} from '../ReceiptVerifier';
import {
  PURCHASE_STATE,
  TEST_PURCHASE_TYPE,
  VOIDED_SUBSCRIPTION_TYPE,
  developerNotificationSchema,
  productPurchaseSchema,
  subscriptionPurchaseSchema,
} from './googlePlayPayloads';

// A canceled subscription stays paid until its expiryTime.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface GooglePlaySettings {
  packageName: string;
  allowsSandbox: boolean;
  apiUrl: string;
  getAccessToken(): Promise<string>;
  now(): number;
}

export class GooglePlayVerifier implements ReceiptVerifier {
  constructor(private readonly settings: GooglePlaySettings) {}

  verifyReceipt(
    productId: ProductId,
    purchaseToken: string,
  ): Promise<StoreTransaction | null> {
    return isSubscription(productId)
      ? this.fetchSubscription(purchaseToken)
      : this.fetchConsumable(productId, purchaseToken);
  }

  async readNotification(message: unknown): Promise<StoreEvent | null> {
    const notification = parseStoreData(developerNotificationSchema, message);
    const { packageName } = this.settings;
    assertReceipt(
      notification.packageName === packageName,
      `packageName is ${notification.packageName}, expected ${packageName}`,
    );
    if (notification.voidedPurchaseNotification) {
      const { productType, orderId, purchaseToken } =
        notification.voidedPurchaseNotification;
      return {
        type: 'refund',
        transactionId:
          productType === VOIDED_SUBSCRIPTION_TYPE ? orderId : purchaseToken,
        reportedAt: this.settings.now(),
      };
    }
    if (!notification.subscriptionNotification) {
      return null;
    }
    const transaction = await this.fetchSubscription(
      notification.subscriptionNotification.purchaseToken,
    );
    return transaction && { type: 'transaction', transaction };
  }

  async fetchSubscription(
    purchaseToken: string,
  ): Promise<StoreTransaction | null> {
    const reportedAt = this.settings.now();
    const purchase = parseStoreData(
      subscriptionPurchaseSchema,
      await this.fetchPurchase('subscriptionsv2', purchaseToken),
    );
    if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      return null;
    }
    const item = maxBy(purchase.lineItems, 'expiryTime');
    assertReceipt(
      purchase.startTime && item?.expiryTime,
      `${purchase.subscriptionState} has no startTime or no expiryTime`,
    );
    const isSandbox = purchase.testPurchase !== undefined;
    this.assertEnvironment(isSandbox);
    return {
      store: 'google-play',
      transactionId: item.latestSuccessfulOrderId ?? purchaseToken,
      productId: item.productId,
      quantity: 1,
      accountToken:
        purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      isSandbox,
      paymentState: 'paid',
      reportedAt,
      subscription: {
        id: purchaseToken,
        startedAt: purchase.startTime,
        expiresAt: ENTITLED_STATES.includes(purchase.subscriptionState)
          ? item.expiryTime
          : Math.min(item.expiryTime, reportedAt),
      },
      renewal: {
        willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
        // Google Play includes a grace period in expiryTime.
        graceEndsAt: null,
      },
    };
  }

  private async fetchConsumable(
    productId: ProductId,
    purchaseToken: string,
  ): Promise<StoreTransaction | null> {
    const reportedAt = this.settings.now();
    const purchase = parseStoreData(
      productPurchaseSchema,
      await this.fetchPurchase(`products/${productId}`, purchaseToken),
    );
    if (purchase.purchaseState === PURCHASE_STATE.pending) {
      return null;
    }
    assertReceipt(
      (purchase.productId ?? productId) === productId,
      `productId is ${purchase.productId}, expected ${productId}`,
    );
    const isSandbox = purchase.purchaseType === TEST_PURCHASE_TYPE;
    this.assertEnvironment(isSandbox);
    return {
      store: 'google-play',
      // A purchase made with a promo code has no orderId.
      transactionId: purchaseToken,
      productId,
      quantity: purchase.quantity,
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
      isSandbox,
      paymentState:
        purchase.purchaseState === PURCHASE_STATE.purchased
          ? 'paid'
          : 'refunded',
      reportedAt,
      subscription: null,
      renewal: null,
    };
  }

  private assertEnvironment(isSandbox: boolean): void {
    assertReceipt(
      this.settings.allowsSandbox || !isSandbox,
      'test purchases are not allowed',
    );
  }

  private async fetchPurchase(
    resource: string,
    purchaseToken: string,
  ): Promise<unknown> {
    const { apiUrl, packageName, getAccessToken } = this.settings;
    // The token is also the transactionId, so a padded copy must not reach the same purchase.
    assertReceipt(
      /^[\w-][\w.-]*$/.test(purchaseToken),
      'purchaseToken is malformed',
    );
    return fetchStoreJson(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${resource}/tokens/${purchaseToken}`,
      await getAccessToken(),
    );
  }
}
