import { GooglePlayVerifier } from '../../../functions/src/billing/googlePlay/GooglePlayVerifier';
import { InvalidReceiptError } from '../../../functions/src/billing/ReceiptVerifier';
import { setUpStoreApiMock } from '../../support/billing/storeApiMock';

const NOW = Date.parse('2027-01-20T00:00Z');
const TOKEN = 'opaque.AO-J1_token';
const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.cuelight/purchases';
const SUBSCRIPTION_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`;
const LINE_ITEM = {
  productId: 'pro_monthly',
  expiryTime: '2027-02-10T12:00:00.123Z',
  latestSuccessfulOrderId: 'GPA.1..0',
  autoRenewingPlan: { autoRenewEnabled: true },
};
const EXPIRES_AT = Date.parse(LINE_ITEM.expiryTime);
const SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  startTime: '2026-12-10T12:00:00Z',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' },
  lineItems: [LINE_ITEM],
};

const storeApi = setUpStoreApiMock();

function createVerifier(settings = {}) {
  return new GooglePlayVerifier({
    packageName: 'app.cuelight',
    allowsSandbox: false,
    apiUrl: storeApi.url,
    getAccessToken: async () => 'access-token',
    now: () => NOW,
    ...settings,
  });
}

function verifySubscription(fields, settings) {
  storeApi.setResponse(SUBSCRIPTION_PATH, { ...SUBSCRIPTION, ...fields });
  return createVerifier(settings).verifyReceipt('pro_monthly', TOKEN);
}

function verifyConsumable(fields, purchaseToken = TOKEN) {
  storeApi.setResponse(
    `${PURCHASES_PATH}/products/voice_minutes_15/tokens/${TOKEN}`,
    {
      purchaseState: 0,
      obfuscatedExternalAccountId: 'account',
      ...fields,
    },
  );
  return createVerifier().verifyReceipt('voice_minutes_15', purchaseToken);
}

function readNotification(fields) {
  return createVerifier().readNotification({
    packageName: 'app.cuelight',
    ...fields,
  });
}

describe('subscriptions', () => {
  test('reads an active subscription', async () => {
    expect(await verifySubscription()).toMatchObject({
      transactionId: 'GPA.1..0',
      accountToken: 'account',
      subscription: {
        id: TOKEN,
        startedAt: Date.parse(SUBSCRIPTION.startTime),
        expiresAt: EXPIRES_AT,
      },
      renewal: { willRenew: true },
    });
  });

  test('sends the access token', async () => {
    await verifySubscription();

    expect(storeApi.authorizationHeaders).toEqual(['Bearer access-token']);
  });

  test.each([
    ['CANCELED', EXPIRES_AT],
    ['IN_GRACE_PERIOD', EXPIRES_AT],
    ['ON_HOLD', NOW],
    ['PAUSED', NOW],
    ['EXPIRED', NOW],
  ])('state %s expires at %d', async (state, expected) => {
    const { subscription } = await verifySubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(subscription.expiresAt).toBe(expected);
  });

  test('ignores a deferred replacement that is not owned yet', async () => {
    expect(
      await verifySubscription({
        lineItems: [{ productId: 'pro_yearly' }, LINE_ITEM],
      }),
    ).toMatchObject({ productId: 'pro_monthly' });
  });

  test('returns null while the payment is pending', async () => {
    expect(
      await verifySubscription({
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
        startTime: undefined,
      }),
    ).toBeNull();
  });

  test('accepts a test purchase when configured to', async () => {
    expect(
      await verifySubscription({ testPurchase: {} }, { allowsSandbox: true }),
    ).toMatchObject({ isSandbox: true });
  });

  test.each([
    ['a test purchase', { testPurchase: {} }, {}],
    [
      'an unknown product',
      { lineItems: [{ ...LINE_ITEM, productId: 'other' }] },
      {},
    ],
    ["another app's token", {}, { packageName: 'app.other' }],
  ])('rejects %s', async (_, fields, settings) => {
    await expect(verifySubscription(fields, settings)).rejects.toThrow(
      InvalidReceiptError,
    );
  });

  test.each([401, 429, 503])(
    'HTTP %d does not make the receipt invalid',
    async status => {
      storeApi.setResponse(SUBSCRIPTION_PATH, {}, status);

      const error = await createVerifier()
        .verifyReceipt('pro_monthly', TOKEN)
        .catch(reason => reason);

      expect(error.message).toContain(`HTTP ${status}`);
      expect(error).not.toBeInstanceOf(InvalidReceiptError);
    },
  );
});

describe('consumables', () => {
  test('reads a purchase', async () => {
    expect(await verifyConsumable()).toMatchObject({
      transactionId: TOKEN,
      accountToken: 'account',
      paymentState: 'paid',
      quantity: 1,
    });
  });

  test('reads a canceled purchase as refunded', async () => {
    expect(await verifyConsumable({ purchaseState: 1 })).toMatchObject({
      paymentState: 'refunded',
    });
  });

  test('returns null while the payment is pending', async () => {
    expect(await verifyConsumable({ purchaseState: 2 })).toBeNull();
  });

  test.each([
    ['a test purchase', { purchaseType: 0 }],
    ['another product', { productId: 'voice_minutes_60' }],
  ])('rejects %s', async (_, fields) => {
    await expect(verifyConsumable(fields)).rejects.toThrow(InvalidReceiptError);
  });

  test.each([`${TOKEN}#copy`, `${TOKEN} `, `other/../${TOKEN}`, '..'])(
    'rejects the token "%s"',
    async purchaseToken => {
      await expect(verifyConsumable({}, purchaseToken)).rejects.toThrow(
        'malformed',
      );
    },
  );
});

describe('notifications', () => {
  test('looks up the subscription that changed', async () => {
    storeApi.setResponse(SUBSCRIPTION_PATH, SUBSCRIPTION);

    const event = await readNotification({
      subscriptionNotification: { notificationType: 2, purchaseToken: TOKEN },
    });

    expect(event.transaction.transactionId).toBe('GPA.1..0');
  });

  test.each([
    [1, 'GPA.1..0'],
    [2, TOKEN],
  ])(
    'a voided purchase of productType %d refunds %s',
    async (productType, transactionId) => {
      expect(
        await readNotification({
          voidedPurchaseNotification: {
            productType,
            purchaseToken: TOKEN,
            orderId: 'GPA.1..0',
          },
        }),
      ).toEqual({ type: 'refund', transactionId, reportedAt: NOW });
    },
  );

  test('ignores a test notification', async () => {
    expect(
      await readNotification({ testNotification: { version: '1.0' } }),
    ).toBeNull();
  });

  test("rejects another app's notification", async () => {
    await expect(
      readNotification({ packageName: 'app.other' }),
    ).rejects.toThrow(InvalidReceiptError);
  });
});
