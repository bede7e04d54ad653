import {
  spendAnalysis,
  spendVoiceTime,
} from '../../functions/src/billing/quotaLedger';
import { createBillingServer } from '../support/billing/billingServer';
import { setQuota } from '../support/plans';
import { readServerDocument } from '../support/server';

let server;
let account;

beforeEach(async () => {
  server = createBillingServer();
  account = await server.createAccount();
});

function spendSeconds(seconds) {
  return account.runWithLedger(ledger =>
    spendVoiceTime(ledger, seconds * 1000),
  );
}

test('the cue that crosses the limit is charged only what is left', async () => {
  await spendSeconds(178);

  expect(await spendSeconds(10)).toBe(2);
  expect(await readServerDocument(`quotas/${account.userId}`)).toMatchObject({
    freeVoiceGrantUsedSeconds: 180,
  });
});

test('bought seconds are spent after the allowance', async () => {
  await account.buyProduct('voice_minutes_15');

  await spendSeconds(200);

  expect((await account.getStatus()).voice).toMatchObject({
    allowanceSeconds: 0,
    purchasedSeconds: 880,
  });
});

test("the first charge of a period clears both of the previous period's counters", async () => {
  await account.buyProduct('pro_yearly');
  await spendSeconds(900);
  server.setTime(Date.parse('2021-03-01T00:00Z'));

  await account.runWithLedger(spendAnalysis);

  expect(await account.getStatus()).toMatchObject({
    analyses: { remaining: 24 },
    voice: { remainingSeconds: 900 },
  });
});

test('spendAnalysis throws past the limit', async () => {
  await setQuota(account.userId, { freeAnalysesUsed: 3 });

  await expect(account.runWithLedger(spendAnalysis)).rejects.toThrow(
    'no remaining analysis',
  );
});
