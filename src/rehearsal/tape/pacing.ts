import type { LineTimings } from '../../types/rehearsal';
import { estimateDurationMs, findRehearsedDurationMs } from '../lineDuration';
import type { Step } from '../runningOrder';

export const PROMPTER_SPEED_RANGE = { min: 0.5, max: 2, step: 0.1 };
/** Added to the estimate of an unrehearsed line, for the breath before it. */
const BREATH_DURATION_MS = 800;
const CATCH_UP_TIME_CONSTANT_MS = 120;

/** How long each step lasts at `speed`: as last rehearsed, or else as estimated. */
export function buildPacedTimings(
  steps: readonly Step[],
  rehearsedTimings: LineTimings,
  language: string,
  speed: number,
): LineTimings {
  return Object.fromEntries(
    steps.map(({ line }) => {
      const durationMs =
        findRehearsedDurationMs(rehearsedTimings, line) ??
        estimateDurationMs(line.text, language) + BREATH_DURATION_MS;
      return [
        line.id,
        { durationMs: durationMs / speed, textLength: line.text.length },
      ];
    }),
  );
}

/** The part of the prompter's text that is being spoken, in points from its top. */
export interface ScrollRange {
  start: number;
  end: number;
  pointsPerMs: number;
}

/** Scrolls steadily through `range`, eases to its start when behind, and waits at its end. */
export function advanceScrollOffset(
  offset: number,
  range: ScrollRange,
  elapsedMs: number,
): number {
  'worklet';
  const catchUpDistance =
    Math.max(0, range.start - offset) *
    (1 - Math.exp(-elapsedMs / CATCH_UP_TIME_CONSTANT_MS));
  return Math.min(
    range.end,
    offset + catchUpDistance + range.pointsPerMs * elapsedMs,
  );
}
