import sumBy from 'lodash/sumBy';
import type { OffBookPlan, ProgressTotals, Workload } from '../types/progress';
import { computeTotals, type LineStatus } from './lineStatus';
import { FINAL_REVIEW_DAY_COUNT } from './reviewSchedule';

const DEFAULT_NEW_LINES_PER_DAY = 10;
const SECONDS_PER_WORD = 0.5;
const SECONDS_PER_CUE = 6;
const PASSES_PER_NEW_LINE = 4;
const MAX_ON_TRACK_MINUTES = 150;
const ON_TRACK_TOLERANCE_PERCENT = 5;

export type PaceStatus =
  'noDate' | 'onTrack' | 'behind' | 'overdue' | 'offBook';

/** What is left to do on one day. */
export interface DailyWork {
  newLineCount: number;
  reviewCount: number;
  minutes: number;
  /** Negative once the date has passed; null with no date. */
  daysLeft: number | null;
  status: PaceStatus;
}

/** The time to read the cues and say the lines once. */
export function estimatePassSeconds({
  lineCount,
  wordCount,
}: Workload): number {
  return lineCount * SECONDS_PER_CUE + wordCount * SECONDS_PER_WORD;
}

function countNewLines(
  { unstarted, latestStart }: ProgressTotals,
  plan: OffBookPlan | null,
  today: number,
): number {
  const startedCount = latestStart.day === today ? latestStart.lineCount : 0;
  let dailyCount = DEFAULT_NEW_LINES_PER_DAY;
  if (plan && plan.offBookDay >= today) {
    const reviewDayCount = Math.min(
      FINAL_REVIEW_DAY_COUNT,
      Math.floor((plan.offBookDay - plan.startDay) / 4),
    );
    const dayCount = Math.max(1, plan.offBookDay - reviewDayCount - today);
    dailyCount = Math.ceil((unstarted.lineCount + startedCount) / dayCount);
  }
  return Math.min(unstarted.lineCount, Math.max(0, dailyCount - startedCount));
}

function getPaceStatus(
  memorizedPercent: number,
  minutes: number,
  plan: OffBookPlan | null,
  today: number,
): PaceStatus {
  if (memorizedPercent === 100) {
    return 'offBook';
  }
  if (!plan) {
    return 'noDate';
  }
  const { offBookDay, startDay, startPercent } = plan;
  if (today > offBookDay) {
    return 'overdue';
  }
  const elapsedShare = (today - startDay) / Math.max(1, offBookDay - startDay);
  const expectedPercent = startPercent + (100 - startPercent) * elapsedShare;
  return memorizedPercent + ON_TRACK_TOLERANCE_PERCENT >= expectedPercent &&
    minutes <= MAX_ON_TRACK_MINUTES
    ? 'onTrack'
    : 'behind';
}

export function getDailyWork(
  totals: ProgressTotals,
  plan: OffBookPlan | null,
  today: number,
): DailyWork {
  const dueReviews = totals.reviews.filter(({ day }) => day <= today);
  const newLineCount = countNewLines(totals, plan, today);
  const newShare = newLineCount / Math.max(1, totals.unstarted.lineCount);
  const seconds =
    sumBy(dueReviews, estimatePassSeconds) +
    PASSES_PER_NEW_LINE * newShare * estimatePassSeconds(totals.unstarted);
  const minutes = Math.ceil(seconds / 60);
  return {
    newLineCount,
    reviewCount: sumBy(dueReviews, review => review.lineCount),
    minutes,
    daysLeft: plan && plan.offBookDay - today,
    status: getPaceStatus(totals.memorizedPercent, minutes, plan, today),
  };
}

/** The lines that `getDailyWork` counts, in script order. */
export function selectDailyLines(
  statuses: readonly LineStatus[],
  plan: OffBookPlan | null,
  today: number,
): LineStatus[] {
  const newLines = new Set(
    statuses
      .filter(status => status.dueDay === null)
      .slice(0, countNewLines(computeTotals(statuses), plan, today)),
  );
  return statuses.filter(status =>
    status.dueDay === null ? newLines.has(status) : status.dueDay <= today,
  );
}
