import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { AppStoreVerifier } from '../../../functions/src/billing/appStore/AppStoreVerifier';
import { InvalidReceiptError } from '../../../functions/src/billing/ReceiptVerifier';
import { createCertificateChain } from '../../support/billing/certificateChain';
import { setUpStoreApiMock } from '../../support/billing/storeApiMock';

const PURCHASED_AT = Date.parse('2027-01-10T12:00Z');
const EXPIRES_AT = Date.parse('2027-02-10T12:00Z');
const TRANSACTION_INFO = {
  bundleId: 'app.cuelight',
  environment: 'Production',
  productId: 'pro_monthly',
  transactionId: '2002',
  originalTransactionId: '2001',
  appAccountToken: '7E3FB20B-4CDB-57CC-936D-99D65F608138',
  quantity: 1,
  purchaseDate: PURCHASED_AT,
  expiresDate: EXPIRES_AT,
  signedDate: PURCHASED_AT,
};

const storeApi = setUpStoreApiMock();
let chain;

beforeAll(async () => {
  chain = await createCertificateChain();
});

function createVerifier(settings = {}) {
  return new AppStoreVerifier({
    bundleId: 'app.cuelight',
    rootCertificate: chain.rootCertificate,
    allowsSandbox: false,
    serverApi: null,
    ...settings,
  });
}

function signTransaction(fields = {}) {
  return chain.signPayload({ ...TRANSACTION_INFO, ...fields });
}

async function verifyTransaction(fields, settings) {
  return createVerifier(settings).verifyReceipt(
    'pro_monthly',
    await signTransaction(fields),
  );
}

async function readNotification(notificationType, data) {
  const signedPayload = await chain.signPayload({
    notificationType,
    data,
    signedDate: PURCHASED_AT,
  });
  return createVerifier().readNotification({ signedPayload });
}

describe('verifyReceipt', () => {
  test('reads a subscription', async () => {
    expect(await verifyTransaction()).toMatchObject({
      transactionId: '2002',
      accountToken: '7e3fb20b-4cdb-57cc-936d-99d65f608138',
      paymentState: 'paid',
      subscription: {
        id: '2001',
        startedAt: PURCHASED_AT,
        expiresAt: EXPIRES_AT,
      },
    });
  });

  test('reads a consumable with its quantity', async () => {
    const receipt = await signTransaction({
      productId: 'voice_minutes_15',
      quantity: 2,
      expiresDate: undefined,
    });

    expect(
      await createVerifier().verifyReceipt('voice_minutes_15', receipt),
    ).toMatchObject({ quantity: 2, subscription: null });
  });

  test('reads a revoked transaction as refunded', async () => {
    expect(
      await verifyTransaction({ revocationDate: PURCHASED_AT }),
    ).toMatchObject({ paymentState: 'refunded' });
  });

  test('ends an upgraded transaction when it was signed', async () => {
    const { subscription } = await verifyTransaction({ isUpgraded: true });

    expect(subscription.expiresAt).toBe(PURCHASED_AT);
  });

  test('accepts a sandbox transaction when configured to', async () => {
    expect(
      await verifyTransaction(
        { environment: 'Sandbox' },
        { allowsSandbox: true },
      ),
    ).toMatchObject({ isSandbox: true });
  });

  test.each([
    ['bundleId', 'app.other'],
    ['environment', 'Sandbox'],
    ['environment', 'Xcode'],
    ['productId', 'pro_lifetime'],
    ['productId', 'pro_yearly'],
    ['expiresDate', undefined],
  ])('rejects %s %s', async (field, value) => {
    const error = await verifyTransaction({ [field]: value }).catch(
      reason => reason,
    );

    expect(error).toBeInstanceOf(InvalidReceiptError);
    expect(error.message).toContain(field);
  });

  test('rejects a chain from another root', async () => {
    const receipt = await (
      await createCertificateChain()
    ).signPayload(TRANSACTION_INFO);

    await expect(
      createVerifier().verifyReceipt('pro_monthly', receipt),
    ).rejects.toThrow('x5c[1]');
  });

  test.each([
    ['a leaf without the marker', { leaf: { markerOid: null } }, 'x5c[0]'],
    ['a self-signed leaf', { leaf: { issuer: null } }, 'x5c[0]'],
    [
      'an expired leaf',
      { leaf: { notAfter: new Date('2026-01-01') } },
      'x5c[0]',
    ],
    [
      'an intermediate without the marker',
      { intermediate: { markerOid: null } },
      'x5c[1]',
    ],
    [
      'an intermediate that is no authority',
      { intermediate: { isAuthority: false } },
      'x5c[1]',
    ],
    [
      'an expired intermediate',
      { intermediate: { notAfter: new Date('2026-01-01') } },
      'x5c[1]',
    ],
  ])('rejects %s', async (_, overrides, expectedMessage) => {
    const { rootCertificate, signPayload } =
      await createCertificateChain(overrides);
    const receipt = await signPayload(TRANSACTION_INFO);

    await expect(
      createVerifier({ rootCertificate }).verifyReceipt('pro_monthly', receipt),
    ).rejects.toThrow(expectedMessage);
  });

  test('rejects a payload that was changed after signing', async () => {
    const [header, , signature] = (await signTransaction()).split('.');
    const [, payload] = (
      await signTransaction({ expiresDate: 2 * EXPIRES_AT })
    ).split('.');

    await expect(
      createVerifier().verifyReceipt(
        'pro_monthly',
        `${header}.${payload}.${signature}`,
      ),
    ).rejects.toThrow('signature verification failed');
  });

  test('rejects text that is not a JWS', async () => {
    await expect(
      createVerifier().verifyReceipt('pro_monthly', 'receipt'),
    ).rejects.toThrow(InvalidReceiptError);
  });
});

describe('readNotification', () => {
  test('reads the renewal status and the grace period', async () => {
    const event = await readNotification('DID_FAIL_TO_RENEW', {
      signedTransactionInfo: await signTransaction(),
      signedRenewalInfo: await chain.signPayload({
        autoRenewStatus: 1,
        gracePeriodExpiresDate: EXPIRES_AT + 1000,
        signedDate: EXPIRES_AT,
      }),
    });

    expect(event.transaction.renewal).toEqual({
      willRenew: true,
      graceEndsAt: EXPIRES_AT + 1000,
    });
  });

  test('reads a refund', async () => {
    const signedTransactionInfo = await signTransaction({
      revocationDate: PURCHASED_AT,
    });

    expect(await readNotification('REFUND', { signedTransactionInfo })).toEqual(
      { type: 'refund', transactionId: '2002', reportedAt: PURCHASED_AT },
    );
  });

  test('reads a reversed refund', async () => {
    const event = await readNotification('REFUND_REVERSED', {
      signedTransactionInfo: await signTransaction(),
    });

    expect(event.transaction.paymentState).toBe('refund-reversed');
  });

  test('ignores a test notification', async () => {
    expect(
      await readNotification('TEST', { bundleId: 'app.cuelight' }),
    ).toBeNull();
  });

  test('rejects an unsigned body', async () => {
    await expect(
      createVerifier().readNotification({ notificationType: 'REFUND' }),
    ).rejects.toThrow(InvalidReceiptError);
  });
});

describe('fetchSubscription', () => {
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function fetchRenewedSubscription() {
    const lastTransaction = {
      originalTransactionId: '2001',
      signedTransactionInfo: await signTransaction({ transactionId: '2003' }),
      signedRenewalInfo: await chain.signPayload({
        autoRenewStatus: 0,
        signedDate: PURCHASED_AT,
      }),
    };
    storeApi.setResponse('/production/inApps/v1/subscriptions/2001', {
      data: [{ lastTransactions: [lastTransaction] }],
    });
    const serverApi = {
      productionUrl: `${storeApi.url}/production`,
      sandboxUrl: `${storeApi.url}/sandbox`,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    return createVerifier({ serverApi }).fetchSubscription('2001', false);
  }

  test('returns the latest transaction', async () => {
    expect(await fetchRenewedSubscription()).toMatchObject({
      transactionId: '2003',
      renewal: { willRenew: false },
    });
  });

  test('authorizes with a token that the API key signed', async () => {
    await fetchRenewedSubscription();
    const token = storeApi.authorizationHeaders[0].replace('Bearer ', '');

    expect(await jwtVerify(token, apiKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key', typ: 'JWT' },
      payload: {
        iss: 'issuer',
        aud: 'appstoreconnect-v1',
        bid: 'app.cuelight',
      },
    });
  });

  test('returns null without an API key', async () => {
    expect(await createVerifier().fetchSubscription('2001', false)).toBeNull();
  });
});
