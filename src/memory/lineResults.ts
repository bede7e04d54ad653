import { Rating, type Grade } from 'ts-fsrs';
import type { LineProgressFields } from '../types/progress';
import { toDay } from './calendarDays';
import type { Fingerprint } from './fingerprint';
import { gradeMemory } from './reviewSchedule';

export const PASS_SCORE = 70;
const HIGH_SCORE = 90;
const RECOVERY_STREAK = 2;

/** `recalled` is "Got it" with the line fully hidden; `assisted` is any other "Got it". */
export type LineResult =
  | { kind: 'tested'; score: number }
  | { kind: 'recalled' | 'assisted' | 'again' };

type TestRecord = Pick<
  LineProgressFields,
  'isWeak' | 'highScoreStreak' | 'lastScore'
>;

/** A score under 70 makes a line weak; 90 or more twice running clears it. */
function applyScore(previous: TestRecord, score: number): TestRecord {
  const highScoreStreak =
    score >= HIGH_SCORE ? previous.highScoreStreak + 1 : 0;
  return {
    isWeak:
      score < PASS_SCORE ||
      (previous.isWeak && highScoreStreak < RECOVERY_STREAK),
    highScoreStreak,
    lastScore: score,
  };
}

/** Undefined for a result that says nothing about unaided recall. */
function getGrade(result: LineResult): Grade | undefined {
  switch (result.kind) {
    case 'tested':
      if (result.score < PASS_SCORE) {
        return Rating.Again;
      }
      return result.score < HIGH_SCORE ? Rating.Hard : Rating.Good;
    case 'recalled':
      return Rating.Good;
    case 'again':
      return Rating.Again;
    case 'assisted':
      return undefined;
  }
}

/** What carries over to a result. Rewritten words keep only their weak mark and first day. */
function getBaseProgress(
  previous: LineProgressFields | null,
  fingerprint: Fingerprint,
  now: number,
): LineProgressFields {
  const current = previous?.textHash === fingerprint.textHash ? previous : null;
  return {
    ...fingerprint,
    isMemorized: current?.isMemorized ?? false,
    isWeak: previous?.isWeak ?? false,
    highScoreStreak: current?.highScoreStreak ?? 0,
    hasFailed: false,
    lastScore: current?.lastScore ?? null,
    memory: current?.memory ?? null,
    firstDay: previous?.firstDay ?? toDay(now),
    lastDay: toDay(now),
    // Stays ahead of a result from a device whose clock runs fast.
    practicedAt: Math.max(now, (previous?.practicedAt ?? 0) + 1),
  };
}

export function applyResult(
  previous: LineProgressFields | null,
  result: LineResult,
  fingerprint: Fingerprint,
  now: number,
): LineProgressFields {
  const base = getBaseProgress(previous, fingerprint, now);
  const grade = getGrade(result);
  if (grade === undefined) {
    return base;
  }
  const hasFailed = grade === Rating.Again;
  const isLapse = hasFailed && base.isMemorized;
  // Drilling repeats a line many times a day, and FSRS would count each as a review.
  const isFirstReviewOfDay =
    result.kind !== 'again' && base.memory?.day !== base.lastDay;
  return {
    ...base,
    ...(result.kind === 'tested' && applyScore(base, result.score)),
    isMemorized: grade === Rating.Good,
    hasFailed,
    memory:
      isLapse || isFirstReviewOfDay
        ? gradeMemory(base.memory, grade, base.lastDay)
        : base.memory,
  };
}
