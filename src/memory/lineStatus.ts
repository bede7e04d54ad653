import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import type {
  LineProgressFields,
  ProgressTotals,
  Workload,
} from '../types/progress';
import type { Line } from '../types/script';
import { getFingerprint, getWordDigest, type CuedLine } from './fingerprint';
import { getDueDay } from './reviewSchedule';

/** Earlier than any real day. */
const ALWAYS_DUE_DAY = 0;

/** A line's stored progress, read against the script as it is now. */
export interface LineStatus {
  line: Line;
  wordCount: number;
  progress: LineProgressFields | undefined;
  isMemorized: boolean;
  /** Null for a line that has never been practised. */
  dueDay: number | null;
}

/** What has been edited since the line was last practised. */
export function findChange(
  cuedLine: CuedLine,
  progress: LineProgressFields | undefined,
  language: string,
): 'text' | 'cue' | null {
  if (!progress) {
    return null;
  }
  const { textHash, cueHash } = getFingerprint(cuedLine, language);
  if (textHash !== progress.textHash) {
    return 'text';
  }
  return cueHash === progress.cueHash ? null : 'cue';
}

export function getLineStatus(
  cuedLine: CuedLine,
  progress: LineProgressFields | undefined,
  language: string,
  offBookDay: number | undefined,
): LineStatus {
  const change = findChange(cuedLine, progress, language);
  const scheduledDay = progress ? getDueDay(progress, offBookDay) : null;
  return {
    line: cuedLine.line,
    wordCount: getWordDigest(cuedLine.line, language).wordCount,
    progress,
    isMemorized: change !== 'text' && (progress?.isMemorized ?? false),
    dueDay: change ? ALWAYS_DUE_DAY : scheduledDay,
  };
}

function sumWorkload(statuses: readonly LineStatus[]): Workload {
  return {
    lineCount: statuses.length,
    wordCount: sumBy(statuses, status => status.wordCount),
  };
}

/** The share of words in memorized lines, rounded down so that 100 means every line. */
export function getMemorizedPercent(statuses: readonly LineStatus[]): number {
  const { wordCount } = sumWorkload(statuses);
  const memorized = sumWorkload(statuses.filter(status => status.isMemorized));
  return wordCount === 0
    ? 0
    : Math.floor((100 * memorized.wordCount) / wordCount);
}

export function computeTotals(statuses: readonly LineStatus[]): ProgressTotals {
  const started = statuses.filter(status => status.progress);
  const firstDays = started.map(status => status.progress?.firstDay);
  const latestDay = max(firstDays) ?? 0;
  return {
    memorizedPercent: getMemorizedPercent(statuses),
    unstarted: sumWorkload(statuses.filter(status => !status.progress)),
    reviews: Object.entries(groupBy(started, status => status.dueDay)).map(
      ([day, due]) => ({ day: Number(day), ...sumWorkload(due) }),
    ),
    latestStart: {
      day: latestDay,
      lineCount: firstDays.filter(day => day === latestDay).length,
    },
  };
}
