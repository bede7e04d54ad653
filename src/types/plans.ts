import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { Account } from './account';
import type { QuotaFields } from './quota';

/** Free's limits are for the account's lifetime; Pro's are for each monthly period. */
export const PLAN_LIMITS = {
  free: { analysisCount: 3, voiceSeconds: 180 },
  pro: { analysisCount: 25, voiceSeconds: 900 },
} as const;

export type AnalysisRefusal = 'analyses-used' | 'not-first-script';

export type PaywallReason =
  | AnalysisRefusal
  | 'voice-time'
  | 'advice'
  | 'guided-session'
  | 'listen-repeat'
  | 'start-call'
  | 'member-voices'
  | 'upgrade';

export type PlanFields = Pick<
  Account,
  'plan' | 'proRenewsAt' | 'firstScriptId'
>;

interface Period {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface PlanStatus {
  isPro: boolean;
  /** When Pro ends unless the store renews it; null on Free. */
  proExpiresAt: number | null;
  /** The current Pro month, at whose end both meters refill; null on Free. */
  period: Period | null;
  subscription: QuotaFields['subscription'];
  firstScriptId: string | null;
  analyses: { limit: number; remaining: number };
  voice: {
    limitSeconds: number;
    /** What is left of `limitSeconds`. */
    allowanceSeconds: number;
    purchasedSeconds: number;
    /** The sum of `allowanceSeconds` and `purchasedSeconds`. */
    remainingSeconds: number;
  };
}

/** Use this rather than `account.plan`, which stays `pro` after a lapse until the next re-check. */
export function isProAt(
  { plan, proRenewsAt }: Pick<PlanFields, 'plan' | 'proRenewsAt'>,
  now: number,
): boolean {
  return plan === 'pro' && proRenewsAt !== null && now < proRenewsAt;
}

/** Adds calendar months in UTC, clamped to the last day of a shorter month. */
export function addUtcMonths(time: number, monthCount: number): number {
  return addMonths(time, monthCount, { in: utc }).getTime();
}

/** Every boundary counts from `proStartedAt`, so a term begun on the 31st returns to the 31st. */
export function getProPeriod(proStartedAt: number, now: number): Period {
  const monthCount = differenceInCalendarMonths(now, proStartedAt, { in: utc });
  const hasReachedBoundary = addUtcMonths(proStartedAt, monthCount) <= now;
  const index = Math.max(0, hasReachedBoundary ? monthCount : monthCount - 1);
  return {
    start: addUtcMonths(proStartedAt, index),
    end: addUtcMonths(proStartedAt, index + 1),
  };
}

function getUsage(
  quota: QuotaFields,
  period: Period | null,
): { analysisCount: number; voiceSeconds: number } {
  if (period === null) {
    return {
      analysisCount: quota.freeAnalysesUsed,
      voiceSeconds: quota.freeVoiceGrantUsedSeconds,
    };
  }
  return quota.periodStart < period.start
    ? { analysisCount: 0, voiceSeconds: 0 }
    : {
        analysisCount: quota.analysesUsed,
        voiceSeconds: quota.voiceSecondsUsed,
      };
}

export function getPlanStatus(
  account: PlanFields,
  quota: QuotaFields,
  now: number,
): PlanStatus {
  const isPro = isProAt(account, now);
  const period = isPro
    ? getProPeriod(quota.proStartedAt ?? quota.periodStart, now)
    : null;
  const limits = PLAN_LIMITS[isPro ? 'pro' : 'free'];
  const usage = getUsage(quota, period);
  const allowanceSeconds = Math.max(
    0,
    limits.voiceSeconds - usage.voiceSeconds,
  );
  return {
    isPro,
    proExpiresAt: isPro ? account.proRenewsAt : null,
    period,
    subscription: quota.subscription,
    firstScriptId: account.firstScriptId,
    analyses: {
      limit: limits.analysisCount,
      remaining: Math.max(0, limits.analysisCount - usage.analysisCount),
    },
    voice: {
      limitSeconds: limits.voiceSeconds,
      allowanceSeconds,
      purchasedSeconds: quota.purchasedVoiceSeconds,
      remainingSeconds: allowanceSeconds + quota.purchasedVoiceSeconds,
    },
  };
}

/** Returns null when one more analysis is allowed on `scriptId`. */
export function getAnalysisRefusal(
  status: PlanStatus,
  scriptId: string,
): AnalysisRefusal | null {
  if (!status.isPro && status.firstScriptId !== scriptId) {
    return 'not-first-script';
  }
  return status.analyses.remaining > 0 ? null : 'analyses-used';
}

/** Voice time is metered in whole seconds: the nearest, and at least one. */
export function getBillableSeconds(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 1000));
}
