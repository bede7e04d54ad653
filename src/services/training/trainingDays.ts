import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {
  CATEGORIES,
  findRoutine,
  getRoutineMinutes,
} from '../../constants/routines';
import type {
  LocalDay,
  Routine,
  RoutineCategory,
  RoutineLog,
} from '../../types/training';

/** A clock that jumps this far between two days has crossed the date line. */
const DATE_LINE_SHIFT_MINUTES = 12 * 60;

export function getLocalDay(time: number): LocalDay {
  return {
    date: formatISO(time, { representation: 'date' }),
    // Unary minus would give -0 in UTC, which Firestore stores as a double.
    utcOffsetMinutes: 0 - new Date(time).getTimezoneOffset(),
  };
}

/** Counts calendar days since 1970, whatever their length in hours. */
function getDayIndex({ date }: LocalDay): number {
  return Date.parse(date) / millisecondsInDay;
}

export function getDailyRoutine(
  category: RoutineCategory,
  day: LocalDay,
): Routine {
  const { routines } = CATEGORIES[category];
  return routines[getDayIndex(day) % routines.length]!;
}

/** A flight west over the date line skips a date, on which nobody could train. */
function hasMissedDay(earlier: LocalDay, later: LocalDay): boolean {
  const hasSkippedDate =
    later.utcOffsetMinutes - earlier.utcOffsetMinutes >=
    DATE_LINE_SHIFT_MINUTES;
  return getDayIndex(later) - getDayIndex(earlier) > (hasSkippedDate ? 2 : 1);
}

/** Tomorrow's date has begun if it was logged further east. Any other later date came from a wrong clock. */
function hasDayBegun(day: LocalDay, today: LocalDay): boolean {
  const maxDaysAhead = day.utcOffsetMinutes > today.utcOffsetMinutes ? 1 : 0;
  return getDayIndex(day) - getDayIndex(today) <= maxDaysAhead;
}

/** Counts consecutive days with a routine. Today does not break the streak until it ends. */
export function countStreakDays(
  trainedDays: readonly LocalDay[],
  today: LocalDay,
): number {
  const streakDates = new Set<string>();
  let laterDay = today;
  for (const day of orderBy(
    trainedDays,
    ['date', 'utcOffsetMinutes'],
    ['desc', 'asc'],
  )) {
    if (!hasDayBegun(day, today)) {
      continue;
    }
    if (hasMissedDay(day, laterDay)) {
      break;
    }
    streakDates.add(day.date);
    laterDay = day;
  }
  return streakDates.size;
}

/** The minutes trained on each of the last seven days, oldest first. */
export function listWeekMinutes(
  logs: readonly RoutineLog[],
  today: LocalDay,
): { date: string; minutes: number }[] {
  return range(daysInWeek)
    .reverse()
    .map(daysAgo => {
      const { date } = getLocalDay(
        subDays(parseISO(today.date), daysAgo).getTime(),
      );
      const routines = logs
        .filter(log => log.date === date)
        .flatMap(log => findRoutine(log.routineId) ?? []);
      return { date, minutes: sumBy(routines, getRoutineMinutes) };
    });
}
