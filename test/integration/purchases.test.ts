import {
  createManualConnectivity,
  createMemoryDevices,
} from '../../dev/headless/memoryDevices';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { billingModule } from '../../src/services/billing/billingModule';
import {
  buyProduct,
  restorePurchases,
} from '../../src/services/billing/purchases';
import { getAccountToken } from '../../src/types/billing';
import { TransientError } from '../../src/types/errors';
import { FakeBilling } from '../support/billing/FakeBilling';
import { readServerDocument } from '../support/server';
import {
  createTestUser,
  openTestSession,
  waitForAssertion,
} from '../support/sessions';

let billing;
let connectivity;
let session;

beforeEach(async () => {
  billing = new FakeBilling(createMemoryDevices());
  connectivity = createManualConnectivity();
  session = await createTestUser({
    devices: { billing, connectivity },
    extraModules: [billingModule],
  });
});

test('a granted consumable is finished', async () => {
  await buyProduct(session, billing, 'voice_minutes_15');

  expect(await billing.entitlements()).toEqual([]);
});

test('a purchase stays unfinished while the server is unreachable', async () => {
  connectivity.setOnline(false);

  expect(await buyProduct(session, billing, 'voice_minutes_15')).toBe('queued');
  expect(await billing.entitlements()).toHaveLength(1);
});

test('a queued purchase is granted once on reconnect', async () => {
  connectivity.setOnline(false);
  await buyProduct(session, billing, 'voice_minutes_15');

  connectivity.setOnline(true);
  await waitForEmptyOutbox(session);

  expect(await readServerDocument(`quotas/${session.userId}`)).toMatchObject({
    purchasedVoiceSeconds: 900,
  });
});

test('a purchase whose reply is lost is granted once after a restart', async () => {
  const call = session.backend.call.bind(session.backend);
  session.backend.call = async (...args) => {
    await call(...args);
    throw new TransientError('The reply was lost');
  };
  await buyProduct(session, billing, 'voice_minutes_15');
  session.close();

  await waitForEmptyOutbox(
    await openTestSession(session.login, {
      devices: session.devices,
      extraModules: [billingModule],
    }),
  );

  expect(await billing.entitlements()).toEqual([]);
  expect(await readServerDocument(`quotas/${session.userId}`)).toMatchObject({
    purchasedVoiceSeconds: 900,
  });
});

test('a purchase approved while the server is down is granted when it returns', async () => {
  billing.outcome = 'pending';
  await buyProduct(session, billing, 'voice_minutes_15');
  jest
    .spyOn(session.backend, 'call')
    .mockRejectedValueOnce(new TransientError('The server is down'));

  await billing.approvePendingPurchases();

  await waitForAssertion(async () =>
    expect(await readServerDocument(`quotas/${session.userId}`)).toMatchObject({
      purchasedVoiceSeconds: 900,
    }),
  );
});

test("restore explains another account's purchase, and leaves it unfinished", async () => {
  await billing.purchase('voice_minutes_15', getAccountToken('other-user'));

  await expect(restorePurchases(session, billing)).rejects.toMatchObject({
    code: 'other-account',
  });
  expect(await billing.entitlements()).toHaveLength(1);
});

test("restore grants a subscription that is listed after another account's purchase", async () => {
  await billing.purchase('voice_minutes_15', getAccountToken('other-user'));
  await billing.purchase('pro_yearly', getAccountToken(session.userId));

  expect(await restorePurchases(session, billing)).toBe(true);
  expect(await readServerDocument(`users/${session.userId}`)).toMatchObject({
    plan: 'pro',
  });
});
