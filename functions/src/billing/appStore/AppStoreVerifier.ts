import { importPKCS8, SignJWT } from 'jose';
import type { z } from 'zod';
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
  notificationBodySchema,
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  transactionInfoSchema,
} from './appStorePayloads';
import { verifySignedData } from './verifySignedData';

const AUTO_RENEW_ON = 1;

export interface ServerApiSettings {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  /** PKCS #8, in PEM. */
  privateKey: string;
}

interface AppStoreSettings {
  bundleId: string;
  /** PEM, or DER in base64. */
  rootCertificate: string;
  allowsSandbox: boolean;
  /** Without it, renewals and refunds arrive only by notification and from the app. */
  serverApi: ServerApiSettings | null;
}

function toSubscription(
  info: z.infer<typeof transactionInfoSchema>,
): StoreTransaction['subscription'] {
  if (!isSubscription(info.productId)) {
    return null;
  }
  assertReceipt(info.expiresDate, `${info.productId} has no expiresDate`);
  return {
    id: info.originalTransactionId,
    startedAt: info.purchaseDate,
    // An upgraded transaction keeps its expiresDate, although another has replaced it.
    expiresAt: info.isUpgraded
      ? Math.min(info.expiresDate, info.signedDate)
      : info.expiresDate,
  };
}

export class AppStoreVerifier implements ReceiptVerifier {
  constructor(private readonly settings: AppStoreSettings) {}

  async verifyReceipt(
    productId: ProductId,
    receipt: string,
  ): Promise<StoreTransaction> {
    const transaction = await this.readTransaction(receipt);
    assertReceipt(
      transaction.productId === productId,
      `productId is ${transaction.productId}, expected ${productId}`,
    );
    return transaction;
  }

  async readNotification(body: unknown): Promise<StoreEvent | null> {
    const { notificationType, data } = await verifySignedData(
      parseStoreData(notificationBodySchema, body).signedPayload,
      notificationSchema,
      this.settings.rootCertificate,
    );
    if (!data?.signedTransactionInfo) {
      return null;
    }
    const transaction = await this.readTransaction(
      data.signedTransactionInfo,
      data.signedRenewalInfo,
    );
    if (notificationType === 'REFUND_REVERSED') {
      transaction.paymentState = 'refund-reversed';
    }
    const { paymentState, transactionId, reportedAt } = transaction;
    return paymentState === 'refunded'
      ? { type: 'refund', transactionId, reportedAt }
      : { type: 'transaction', transaction };
  }

  async fetchSubscription(
    subscriptionId: string,
    isSandbox: boolean,
  ): Promise<StoreTransaction | null> {
    const { serverApi, bundleId } = this.settings;
    if (!serverApi) {
      return null;
    }
    const bearerToken = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: serverApi.keyId, typ: 'JWT' })
      .setIssuer(serverApi.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(serverApi.privateKey, 'ES256'));
    const baseUrl = isSandbox ? serverApi.sandboxUrl : serverApi.productionUrl;
    const response = await fetchStoreJson(
      `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(subscriptionId)}`,
      bearerToken,
    );
    const latest = statusResponseSchema
      .parse(response)
      .data.flatMap(group => group.lastTransactions)
      .find(item => item.originalTransactionId === subscriptionId);
    return latest
      ? this.readTransaction(
          latest.signedTransactionInfo,
          latest.signedRenewalInfo,
        )
      : null;
  }

  private async readTransaction(
    signedTransactionInfo: string,
    signedRenewalInfo?: string,
  ): Promise<StoreTransaction> {
    const { bundleId, rootCertificate, allowsSandbox } = this.settings;
    const info = await verifySignedData(
      signedTransactionInfo,
      transactionInfoSchema,
      rootCertificate,
    );
    const isSandbox = info.environment === 'Sandbox';
    assertReceipt(
      info.bundleId === bundleId,
      `bundleId is ${info.bundleId}, expected ${bundleId}`,
    );
    assertReceipt(
      allowsSandbox || !isSandbox,
      'environment is Sandbox, expected Production',
    );
    const renewalInfo = signedRenewalInfo
      ? await verifySignedData(
          signedRenewalInfo,
          renewalInfoSchema,
          rootCertificate,
        )
      : null;
    return {
      store: 'app-store',
      transactionId: info.transactionId,
      productId: info.productId,
      quantity: info.quantity,
      accountToken: info.appAccountToken?.toLowerCase() || null,
      isSandbox,
      paymentState: info.revocationDate === undefined ? 'paid' : 'refunded',
      reportedAt: info.signedDate,
      subscription: toSubscription(info),
      renewal: renewalInfo && {
        willRenew: renewalInfo.autoRenewStatus === AUTO_RENEW_ON,
        graceEndsAt: renewalInfo.gracePeriodExpiresDate ?? null,
      },
    };
  }
}
