import times from 'lodash/times';
import { createBillingContext } from '../../functions/src/billing/createBillingContext';
import { createBillingServer } from '../support/billing/billingServer';
import { admin, expectRefusal } from '../support/server';

let server;
let account;

beforeEach(async () => {
  server = createBillingServer();
  account = await server.createAccount();
});

test.each([
  ['pro_monthly', '2021-02-28T10:00Z'],
  ['pro_yearly', '2022-01-31T10:00Z'],
])('%s grants Pro until %s', async (productId, expiry) => {
  await account.buyProduct(productId);

  expect(await account.getStatus()).toMatchObject({
    proExpiresAt: Date.parse(expiry),
    analyses: { remaining: 25 },
    voice: { remainingSeconds: 900 },
  });
});

test('each purchase of minutes adds to the balance', async () => {
  await account.buyProduct('voice_minutes_15');
  await account.buyProduct('voice_minutes_60');

  expect((await account.getStatus()).voice.purchasedSeconds).toBe(4500);
});

test('a replayed receipt adds nothing', async () => {
  const payment = await account.buyProduct('voice_minutes_15');

  expect(await account.redeemPayment(payment)).toEqual({ status: 'granted' });
  expect((await account.getStatus()).voice.purchasedSeconds).toBe(900);
});

test('concurrent calls with one receipt grant it once', async () => {
  const payment = account.createPayment('voice_minutes_15');

  await Promise.all(times(3, () => account.redeemPayment(payment)));

  expect((await account.getStatus()).voice.purchasedSeconds).toBe(900);
});

test('an expired subscription grants nothing', async () => {
  const payment = account.createPayment('pro_monthly');
  server.setTime(payment.subscription.expiresAt);

  expect(await account.redeemPayment(payment)).toEqual({ status: 'ended' });
  expect((await account.getStatus()).isPro).toBe(false);
});

test('a pending payment grants nothing', async () => {
  server.verifier.verifyReceipt = async () => null;

  expect(
    await account.redeemPayment(account.createPayment('pro_monthly')),
  ).toEqual({ status: 'pending' });
  expect((await account.getStatus()).isPro).toBe(false);
});

test('refuses a receipt that the verifier rejects', async () => {
  await expectRefusal(
    account.redeemPayment({ store: 'app-store', productId: 'pro_monthly' }),
    'invalid-receipt',
  );
});

test.each(['app-store', 'google-play'])(
  'the unconfigured release context refuses %s',
  async store => {
    const buyer = await createBillingServer(
      createBillingContext(),
    ).createAccount();

    await expectRefusal(
      buyer.redeemPayment(buyer.createPayment('pro_monthly', { store })),
      'billing-unavailable',
    );
  },
);

describe('a second account', () => {
  let otherAccount;

  beforeEach(async () => {
    otherAccount = await server.createAccount();
  });

  async function deleteFirstAccount() {
    const { docs } = await admin.firestore
      .collection('purchases')
      .where('userId', '==', account.userId)
      .get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    await admin.firestore.doc(`users/${account.userId}`).delete();
  }

  test("cannot redeem the first account's unspent receipt", async () => {
    await expectRefusal(
      otherAccount.redeemPayment(account.createPayment('pro_monthly')),
      'other-account',
    );
  });

  test("cannot redeem a renewal of the first account's subscription", async () => {
    const renewal = server.createRenewal(
      await account.buyProduct('pro_monthly'),
    );

    await expectRefusal(otherAccount.redeemPayment(renewal), 'other-account');
  });

  test('cannot redeem an offer code that the first account claimed', async () => {
    const payment = account.createPayment('pro_monthly', {
      accountToken: null,
    });
    await account.redeemPayment(payment);

    await expectRefusal(otherAccount.redeemPayment(payment), 'other-account');
  });

  test('can resubscribe with the same store account', async () => {
    const { subscription } = await account.buyProduct('pro_monthly');
    server.setTime(subscription.expiresAt);
    const payment = otherAccount.createPayment('pro_monthly');
    payment.subscription.id = subscription.id;

    expect(await otherAccount.redeemPayment(payment)).toEqual({
      status: 'granted',
    });
  });

  test.each(['voice_minutes_15', 'pro_monthly'])(
    "cannot replay a deleted account's %s receipt",
    async productId => {
      const payment = await account.buyProduct(productId);
      await deleteFirstAccount();

      await expectRefusal(otherAccount.redeemPayment(payment), 'already-used');
    },
  );

  test("can claim the next renewal of a deleted account's subscription", async () => {
    const renewal = server.createRenewal(
      await account.buyProduct('pro_monthly'),
    );
    await deleteFirstAccount();

    expect(await otherAccount.redeemPayment(renewal)).toEqual({
      status: 'granted',
    });
  });
});
