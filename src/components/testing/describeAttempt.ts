import { format } from 'date-fns/format';
import { formatCount } from '../../constants/format';
import { toDay } from '../../memory/calendarDays';
import type { Attempt } from '../../types/attempt';

export function describeAttemptDay(
  { createdAt }: Attempt,
  today: number,
): string {
  const elapsedDays = today - toDay(createdAt);
  return (
    ['earlier today', 'yesterday'][elapsedDays] ??
    format(createdAt, elapsedDays < 7 ? 'EEEE' : 'd MMMM')
  );
}

export function describeHeldLines({ heldCount, answerCount }: Attempt): string {
  return `${heldCount} of ${formatCount(answerCount, 'line')} held`;
}

/** As in "Up 9 since Tuesday". */
export function describeTrend(
  attempt: Attempt,
  previous: Attempt | undefined,
  today: number,
): string {
  if (!previous) {
    return 'First test of these lines';
  }
  const change = attempt.score - previous.score;
  const day = describeAttemptDay(previous, today);
  return change === 0
    ? `Same as ${day}`
    : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} since ${day}`;
}
