import { fsrs, type Grade } from 'ts-fsrs';
import type { LineProgressFields } from '../types/progress';

/** Every line has a last review within this many days of the off-book date. */
export const FINAL_REVIEW_DAY_COUNT = 3;

// Higher than the 0.9 that suits flash cards, because one dry in ten lines stops a play.
const scheduler = fsrs({ request_retention: 0.95, maximum_interval: 60 });

type Memory = LineProgressFields['memory'];

export function gradeMemory(memory: Memory, grade: Grade, day: number): Memory {
  const elapsedDays = Math.max(0, day - (memory?.day ?? day));
  return { ...scheduler.next_state(memory, elapsedDays, grade), day };
}

/** Derived on demand, so that moving `offBookDay` rewrites no line. */
export function getDueDay(
  { memory, hasFailed, isMemorized, isWeak, lastDay }: LineProgressFields,
  offBookDay: number | undefined,
): number {
  if (hasFailed) {
    return lastDay;
  }
  if (!memory || !isMemorized || isWeak) {
    return lastDay + 1;
  }
  let dueDay = memory.day + scheduler.next_interval(memory.stability, 0);
  const finalReviewStart = (offBookDay ?? Infinity) - FINAL_REVIEW_DAY_COUNT;
  if (memory.day < finalReviewStart) {
    // Spreads the last reviews, and keeps together the lines that were recalled together.
    const offset = memory.day % FINAL_REVIEW_DAY_COUNT;
    dueDay = Math.min(dueDay, finalReviewStart + offset);
  }
  return Math.max(dueDay, lastDay + 1);
}
