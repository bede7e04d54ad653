import minBy from 'lodash/minBy';
import { getDailyWork, type DailyWork } from '../../memory/dailyWork';
import type { ProgressSummary } from '../../types/progress';
import type { Script } from '../../types/script';
import { useLibrary } from '../library/useLibrary';
import { useSummaries } from './useSummaries';
import { useToday } from './useToday';

interface UpNext {
  script: Script;
  summary: ProgressSummary;
  work: DailyWork;
}

/** The script with work left and the nearest off-book date, or else the one last opened. */
export function useUpNext(): UpNext | undefined {
  const { entries } = useLibrary();
  const summaries = useSummaries().recordsById;
  const today = useToday();
  const candidates = entries.flatMap(({ script, role }): UpNext[] => {
    const summary = summaries.get(script.id);
    if (!summary?.totals || !role?.lineCount) {
      return [];
    }
    const work = getDailyWork(summary.totals, summary.plan, today);
    return [{ script, summary, work }];
  });
  const scheduled = candidates.filter(
    ({ work }) =>
      work.minutes > 0 && work.daysLeft !== null && work.daysLeft >= 0,
  );
  return minBy(scheduled, ({ work }) => work.daysLeft) ?? candidates[0];
}
