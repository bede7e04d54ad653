import { toDate, toDay } from '../../memory/calendarDays';
import { useCurrentTime } from '../useCurrentTime';

/** The local calendar day, updated at midnight. */
export function useToday(): number {
  return toDay(useCurrentTime(now => toDate(toDay(now) + 1).getTime()));
}
