import { millisecondsInDay } from 'date-fns/constants';
import {
  spendAnalysis,
  spendVoiceTime,
} from '../../functions/src/billing/quotaLedger';
import { InvalidReceiptError } from '../../functions/src/billing/ReceiptVerifier';
import {
  createBillingServer,
  START_TIME,
} from '../support/billing/billingServer';
import { readServerDocument } from '../support/server';

const FIRST_EXPIRY = Date.parse('2021-02-28T10:00Z');
let server;
let account;

beforeEach(async () => {
  server = createBillingServer();
  account = await server.createAccount();
});

function reportTransaction(transaction) {
  return server.postNotification({ type: 'transaction', transaction });
}

function reportRefund({ transactionId }) {
  return server.postNotification({
    type: 'refund',
    transactionId,
    reportedAt: START_TIME + 1,
  });
}

describe('renewal', () => {
  test('refills the meters and keeps the day of the month on which Pro began', async () => {
    const payment = await account.buyProduct('pro_monthly');
    await account.runWithLedger(spendAnalysis);
    server.setTime(FIRST_EXPIRY);

    await reportTransaction(server.createRenewal(payment));

    expect(await account.getStatus()).toMatchObject({
      analyses: { remaining: 25 },
      period: { end: Date.parse('2021-03-31T10:00Z') },
    });
  });

  test('does not refill the meters when it is billed early', async () => {
    const payment = await account.buyProduct('pro_monthly');
    await account.runWithLedger(spendAnalysis);
    server.setTime(FIRST_EXPIRY - 1);

    await reportTransaction(server.createRenewal(payment));

    expect((await account.getStatus()).analyses.remaining).toBe(24);
  });

  test('is not undone by a late report of the previous payment', async () => {
    const payment = await account.buyProduct('pro_monthly');
    server.setTime(FIRST_EXPIRY);
    await reportTransaction(server.createRenewal(payment));

    await reportTransaction(payment);

    expect((await account.getStatus()).isPro).toBe(true);
  });

  test('arrives through Pub/Sub', async () => {
    const transaction = server.createRenewal(
      await account.buyProduct('pro_monthly'),
    );
    server.setTime(FIRST_EXPIRY);

    await server.functions.handlePlayNotification.run({
      data: { message: { json: { type: 'transaction', transaction } } },
    });

    expect((await account.getStatus()).isPro).toBe(true);
  });
});

describe('lapse', () => {
  test('a cancelled subscription stays Pro until its expiry', async () => {
    const payment = await account.buyProduct('pro_monthly');

    await reportTransaction({
      ...payment,
      renewal: { willRenew: false, graceEndsAt: null },
    });

    expect(await account.getStatus()).toMatchObject({
      proExpiresAt: FIRST_EXPIRY,
      subscription: { willRenew: false },
    });
  });

  test('a grace period survives a receipt that has no renewal information', async () => {
    const payment = await account.buyProduct('pro_monthly');
    const graceEndsAt = FIRST_EXPIRY + 16 * millisecondsInDay;
    await reportTransaction({
      ...payment,
      renewal: { willRenew: true, graceEndsAt },
    });

    await account.redeemPayment({
      ...payment,
      renewal: null,
      reportedAt: FIRST_EXPIRY,
    });

    expect((await account.getStatus()).proExpiresAt).toBe(graceEndsAt);
  });

  test('a new subscription after a lapse starts a new month', async () => {
    await account.buyProduct('pro_monthly');
    server.setTime(Date.parse('2021-03-10T08:00Z'));

    await account.buyProduct('pro_monthly');

    expect((await account.getStatus()).period.end).toBe(
      Date.parse('2021-04-10T08:00Z'),
    );
  });

  test("a Pro term neither uses nor resets Free's allowance", async () => {
    await account.runWithLedger(spendAnalysis);
    await account.buyProduct('pro_monthly');
    await account.runWithLedger(spendAnalysis);
    await account.runWithLedger(ledger => spendVoiceTime(ledger, 60000));

    server.setTime(FIRST_EXPIRY);

    expect(await account.getStatus()).toMatchObject({
      analyses: { remaining: 2 },
      voice: { remainingSeconds: 180 },
    });
  });
});

describe('refund', () => {
  test('ends Pro at once', async () => {
    await reportRefund(await account.buyProduct('pro_yearly'));

    expect((await account.getStatus()).isPro).toBe(false);
  });

  test('of an earlier month leaves the current month paid', async () => {
    const payment = await account.buyProduct('pro_monthly');
    server.setTime(FIRST_EXPIRY);
    await reportTransaction(server.createRenewal(payment));

    await reportRefund(payment);

    expect((await account.getStatus()).isPro).toBe(true);
  });

  test('is not undone by a replay of the receipt', async () => {
    const payment = await account.buyProduct('pro_yearly');
    await reportRefund(payment);

    expect(
      await account.redeemPayment({ ...payment, reportedAt: START_TIME + 2 }),
    ).toEqual({ status: 'ended' });
  });

  test('blocks a receipt that was not redeemed yet', async () => {
    const payment = account.createPayment('voice_minutes_15');
    await reportRefund(payment);

    await expect(account.redeemPayment(payment)).rejects.toMatchObject({
      details: { refusal: 'already-used' },
    });
  });

  test('removes minutes once when it is reported twice', async () => {
    await account.buyProduct('voice_minutes_60');
    const payment = await account.buyProduct('voice_minutes_15');

    await reportRefund(payment);
    await reportRefund(payment);

    expect((await account.getStatus()).voice.purchasedSeconds).toBe(3600);
  });

  test('of partly spent minutes leaves a balance of zero', async () => {
    const payment = await account.buyProduct('voice_minutes_15');
    await account.runWithLedger(ledger => spendVoiceTime(ledger, 300000));

    await reportRefund(payment);

    expect((await account.getStatus()).voice.purchasedSeconds).toBe(0);
  });

  test('is undone by a reversal', async () => {
    const payment = await account.buyProduct('pro_yearly');
    await reportRefund(payment);

    await reportTransaction({
      ...payment,
      paymentState: 'refund-reversed',
      reportedAt: START_TIME + 2,
    });

    expect((await account.getStatus()).isPro).toBe(true);
  });
});

test('an invalid notification gets HTTP 400', async () => {
  server.verifier.readNotification = () =>
    Promise.reject(new InvalidReceiptError('signedPayload is missing'));

  expect(await server.postNotification({})).toBe(400);
});

describe('the scheduled re-check', () => {
  // The job reads every account's purchases. Before START_TIME, those of other tests are not due.
  beforeEach(() => server.setTime(Date.parse('2020-01-10T10:00Z')));

  function runRecheck({ subscription }, fetchLatestReport) {
    server.verifier.fetchSubscription = async subscriptionId =>
      subscriptionId === subscription.id ? fetchLatestReport() : null;
    server.setTime(Date.parse('2020-02-10T10:00Z'));
    return server.functions.recheckSubscriptions.run({});
  }

  test('finds a renewal whose notification was lost', async () => {
    const payment = await account.buyProduct('pro_monthly');

    await runRecheck(payment, () => server.createRenewal(payment));

    expect((await account.getStatus()).isPro).toBe(true);
  });

  test('finds a refund whose notification was lost', async () => {
    const payment = await account.buyProduct('pro_yearly');

    await runRecheck(payment, () => ({ ...payment, paymentState: 'refunded' }));

    expect((await account.getStatus()).isPro).toBe(false);
  });

  test('stores a lapsed plan as free', async () => {
    const payment = await account.buyProduct('pro_monthly');

    await runRecheck(payment, () => payment);

    expect((await readServerDocument(`users/${account.userId}`)).plan).toBe(
      'free',
    );
  });

  test('repeats a failed look-up in its next run', async () => {
    const payment = await account.buyProduct('pro_monthly');
    await runRecheck(payment, () => Promise.reject(new Error('HTTP 503')));

    await runRecheck(payment, () => server.createRenewal(payment));

    expect((await account.getStatus()).isPro).toBe(true);
  });
});
