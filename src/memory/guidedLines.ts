import sortBy from 'lodash/sortBy';
import { estimatePassSeconds } from './dailyWork';
import type { LineStatus } from './lineStatus';

/** Listening, two passes with hidden words, rehearsing and the test. */
const PASSES_PER_LINE = 5;

/** Lower is more urgent. */
function getPriority(
  { progress, dueDay, isMemorized }: LineStatus,
  today: number,
): number {
  const isStarted = dueDay !== null;
  return [
    progress?.isWeak,
    isStarted && dueDay <= today,
    isStarted && !isMemorized,
    !isStarted,
    true,
  ].indexOf(true);
}

/** The neediest lines that fit in `durationSeconds`, in script order; at least one. */
export function selectGuidedLines(
  statuses: readonly LineStatus[],
  durationSeconds: number,
  today: number,
): LineStatus[] {
  const selected = new Set<LineStatus>();
  let totalSeconds = 0;
  for (const status of sortBy(statuses, [
    candidate => getPriority(candidate, today),
    candidate => candidate.dueDay,
  ])) {
    const { wordCount } = status;
    totalSeconds +=
      PASSES_PER_LINE * estimatePassSeconds({ lineCount: 1, wordCount });
    if (totalSeconds > durationSeconds && selected.size > 0) {
      break;
    }
    selected.add(status);
  }
  return statuses.filter(status => selected.has(status));
}
