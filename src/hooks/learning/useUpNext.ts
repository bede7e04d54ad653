import minBy from 'lodash/minBy';
import { getDailyWork, type DailyWork } from '../../memory/dailyWork';
import type { ProgressSummary } from '../../types/progress';
import { useLibrary, type LibraryEntry } from '../library/useLibrary';
import { useSummaries } from './useSummaries';
import { useToday } from './useToday';

interface UpNext extends LibraryEntry {
  /** Undefined until the script has been opened with a role. */
  progress?: { summary: ProgressSummary; work: DailyWork };
}

/** Undefined unless the script has work left and an off-book date still to come. */
function getDaysLeft({ progress }: UpNext): number | undefined {
  const { minutes = 0, daysLeft = null } = progress?.work ?? {};
  return minutes > 0 && daysLeft !== null && daysLeft >= 0
    ? daysLeft
    : undefined;
}

/** The script with the nearest off-book date, or else the last used, preferably with a role. */
export function useUpNext(): UpNext | undefined {
  const { entries } = useLibrary();
  const summaries = useSummaries();
  const today = useToday();
  if (!summaries.isLoaded) {
    return undefined;
  }
  const candidates = entries.map((entry): UpNext => {
    const summary = summaries.recordsById.get(entry.script.id);
    if (!summary?.totals || !entry.role?.lineCount) {
      return entry;
    }
    const work = getDailyWork(summary.totals, summary.plan, today);
    return { ...entry, progress: { summary, work } };
  });
  return (
    minBy(candidates, getDaysLeft) ??
    candidates.find(({ role }) => role?.lineCount) ??
    candidates[0]
  );
}
