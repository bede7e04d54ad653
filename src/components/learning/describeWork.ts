import { formatCount } from '../../constants/format';
import type { DailyWork, PaceStatus } from '../../memory/dailyWork';

export const PLAN_STATUS_LABELS: Record<PaceStatus, string> = {
  noDate: 'Set a date',
  onTrack: 'On track',
  behind: 'Behind',
  overdue: 'Date passed',
  offBook: 'Off book',
};

export function isPlanLate(status: PaceStatus): boolean {
  return status === 'behind' || status === 'overdue';
}

/** As in "6 new lines · 14 to review · about 12 min". */
export function describeWork({
  newLineCount,
  reviewCount,
  minutes,
}: DailyWork): string {
  if (minutes === 0) {
    return 'Today’s work is done';
  }
  return [
    newLineCount > 0 && formatCount(newLineCount, 'new line'),
    reviewCount > 0 && `${formatCount(reviewCount, 'line')} to review`,
    `about ${minutes} min`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Null with no date, or once it has passed. */
export function describeDaysLeft({ daysLeft }: DailyWork): string | null {
  if (daysLeft === null || daysLeft < 0) {
    return null;
  }
  return `off book ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
}
