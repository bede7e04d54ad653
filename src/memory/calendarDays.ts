import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Local midnight at the start of `day`. */
export function toDate(day: number): Date {
  return new Date(1970, 0, 1 + day);
}

/** Counts local calendar days since 1 January 1970. */
export function toDay(time: number | Date): number {
  return differenceInCalendarDays(time, toDate(0));
}
