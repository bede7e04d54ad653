import { randomUUID } from 'node:crypto';
import { createBillingFunctions } from '../../../functions/src/billing/createBillingFunctions';
import { readQuotaLedger } from '../../../functions/src/billing/quotaLedger';
import { getAccountToken } from '../../../src/types/billing';
import { createInitialQuota } from '../../../src/types/quota';
import { admin, invokeCallable } from '../server';
import { createFakeTransaction, fakeVerifier } from './fakeReceipts';

export const START_TIME = Date.parse('2021-01-31T10:00Z');

/** The billing functions in this process, on a manual clock and a store that the test controls. */
export function createBillingServer(contextOverrides = {}) {
  let time = START_TIME;
  const verifier = { ...fakeVerifier, readNotification: async event => event };
  const context = {
    ...admin,
    now: () => time,
    loadReceiptVerifier: async () => verifier,
    ...contextOverrides,
  };
  const functions = createBillingFunctions(context);
  const { firestore } = admin;

  async function createAccount() {
    const userId = randomUUID();
    await firestore.doc(`users/${userId}`).set({
      status: 'active',
      plan: 'free',
      proRenewsAt: null,
      firstScriptId: null,
      createdAt: time,
    });
    await firestore.doc(`quotas/${userId}`).set(createInitialQuota(time));
    const runWithLedger = action =>
      firestore.runTransaction(async transaction =>
        action(await readQuotaLedger(context, transaction, userId)),
      );
    const createPayment = (productId, fields = {}) => ({
      ...createFakeTransaction({
        transactionId: randomUUID(),
        productId,
        accountToken: getAccountToken(userId),
        paidAt: time,
      }),
      ...fields,
    });
    const redeemPayment = payment =>
      invokeCallable(functions.redeemReceipt, userId, {
        store: payment.store,
        productId: payment.productId,
        receipt: JSON.stringify(payment),
      });
    return {
      userId,
      runWithLedger,
      createPayment,
      redeemPayment,
      getStatus: () => runWithLedger(ledger => ledger.getStatus()),
      async buyProduct(productId) {
        const payment = createPayment(productId);
        await redeemPayment(payment);
        return payment;
      },
    };
  }

  return {
    verifier,
    functions,
    createAccount,
    setTime(newTime: number) {
      time = newTime;
    },
    createRenewal({ productId, accountToken, subscription }) {
      const renewal = createFakeTransaction({
        transactionId: randomUUID(),
        productId,
        accountToken,
        paidAt: subscription.expiresAt,
      });
      return {
        ...renewal,
        subscription: { ...renewal.subscription, id: subscription.id },
      };
    },
    /** Resolves to the HTTP status. */
    async postNotification(event) {
      const response = { sendStatus: jest.fn(), on: jest.fn() };
      await functions.handleAppStoreNotification(
        { body: event, headers: {} },
        response,
      );
      return response.sendStatus.mock.calls[0][0];
    },
  };
}
