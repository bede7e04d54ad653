import fc from 'fast-check';
import { listOfferedProductIds } from '../../../src/components/billing/offers';
import { getPaywallText } from '../../../src/components/billing/paywallText';
import { describeReset } from '../../../src/components/billing/planText';
import {
  getAnalysisRefusal,
  getPlanStatus,
  getProPeriod,
} from '../../../src/types/plans';
import { createInitialQuota } from '../../../src/types/quota';

const STARTED_AT = Date.parse('2027-01-15T12:00Z');
const NEXT_PERIOD_START = Date.parse('2027-02-15T12:00Z');
const EXPIRES_AT = Date.parse('2028-01-15T12:00Z');
const FREE = { plan: 'free', proRenewsAt: null, firstScriptId: 'first' };
const PRO = { ...FREE, plan: 'pro', proRenewsAt: EXPIRES_AT };

function getStatus(account, quotaFields = {}, now = STARTED_AT) {
  return getPlanStatus(
    account,
    {
      ...createInitialQuota(STARTED_AT),
      proStartedAt: STARTED_AT,
      ...quotaFields,
    },
    now,
  );
}

describe('getProPeriod', () => {
  test.each([
    ['2027-02-28T09:59Z', '2027-01-31T10:00Z', '2027-02-28T10:00Z'],
    ['2027-02-28T10:00Z', '2027-02-28T10:00Z', '2027-03-31T10:00Z'],
    ['2027-03-30T23:00Z', '2027-02-28T10:00Z', '2027-03-31T10:00Z'],
    ['2027-05-01T00:00Z', '2027-04-30T10:00Z', '2027-05-31T10:00Z'],
    ['2028-02-28T12:00Z', '2028-01-31T10:00Z', '2028-02-29T10:00Z'],
    ['2027-01-31T09:00Z', '2027-01-31T10:00Z', '2027-02-28T10:00Z'],
  ])(
    'a term begun on 31 January is, at %s, in the period from %s to %s',
    (now, start, end) => {
      expect(
        getProPeriod(Date.parse('2027-01-31T10:00Z'), Date.parse(now)),
      ).toEqual({ start: Date.parse(start), end: Date.parse(end) });
    },
  );

  test('periods cover all later times with no gap or overlap', () => {
    const offsetMs = fc.integer({ min: 0, max: 2e11 });
    fc.assert(
      fc.property(offsetMs, offsetMs, (startOffsetMs, elapsedMs) => {
        const startedAt = STARTED_AT + startOffsetMs;
        const now = startedAt + elapsedMs;
        const { start, end } = getProPeriod(startedAt, now);
        return (
          start <= now &&
          now < end &&
          getProPeriod(startedAt, end).start === end
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getPlanStatus', () => {
  const PRO_USAGE = { analysesUsed: 25, voiceSecondsUsed: 900 };

  test.each([
    ['a new Free account', FREE, {}, STARTED_AT, 3, 180],
    [
      'Free a year later',
      FREE,
      { freeAnalysesUsed: 3, freeVoiceGrantUsedSeconds: 180 },
      EXPIRES_AT,
      0,
      0,
    ],
    [
      'Pro after using up Free',
      PRO,
      { freeAnalysesUsed: 3, freeVoiceGrantUsedSeconds: 180 },
      STARTED_AT,
      25,
      900,
    ],
    [
      'Pro at the end of a used period',
      PRO,
      PRO_USAGE,
      NEXT_PERIOD_START - 1,
      0,
      0,
    ],
    [
      'yearly Pro in its second month',
      PRO,
      PRO_USAGE,
      NEXT_PERIOD_START,
      25,
      900,
    ],
    [
      'a lapsed Pro',
      PRO,
      { ...PRO_USAGE, freeAnalysesUsed: 1 },
      EXPIRES_AT,
      2,
      180,
    ],
    [
      'a lapsed Pro with bought seconds',
      PRO,
      { purchasedVoiceSeconds: 60 },
      EXPIRES_AT,
      3,
      240,
    ],
  ])(
    '%s',
    (_, account, quotaFields, now, expectedAnalyses, expectedSeconds) => {
      expect(getStatus(account, quotaFields, now)).toMatchObject({
        analyses: { remaining: expectedAnalyses },
        voice: { remainingSeconds: expectedSeconds },
      });
    },
  );
});

test.each([
  ['Free on the first script', FREE, {}, 'first', null],
  ['Free on another script', FREE, {}, 'second', 'not-first-script'],
  [
    'Free after 3 analyses',
    FREE,
    { freeAnalysesUsed: 3 },
    'first',
    'analyses-used',
  ],
  ['Pro on another script', PRO, {}, 'second', null],
  [
    'Pro after 25 analyses',
    PRO,
    { analysesUsed: 25 },
    'second',
    'analyses-used',
  ],
])('getAnalysisRefusal: %s', (_, account, quotaFields, scriptId, expected) => {
  expect(getAnalysisRefusal(getStatus(account, quotaFields), scriptId)).toBe(
    expected,
  );
});

describe('the paywall of a Pro account at a limit', () => {
  test.each(['analyses-used', 'voice-time'])(
    '%s states the reset date',
    reason => {
      const status = getStatus(PRO, {
        analysesUsed: 25,
        voiceSecondsUsed: 900,
      });

      expect(getPaywallText(reason, status).message).toMatch(
        /resets on \d+ February 2027/,
      );
    },
  );

  test.each([
    ['analyses-used', []],
    ['voice-time', ['voice_minutes_15', 'voice_minutes_60']],
  ])('%s offers no subscription', (reason, expected) => {
    expect(listOfferedProductIds(reason, true)).toEqual(expected);
  });
});

test('the last month of a cancelled subscription promises no reset', () => {
  const subscription = {
    store: 'app-store',
    productId: 'pro_yearly',
    willRenew: false,
  };

  expect(
    describeReset(getStatus(PRO, { subscription }, EXPIRES_AT - 1)),
  ).toMatch(/^Ends with Pro/);
});
