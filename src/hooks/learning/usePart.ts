import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { listWeakLineIds, type Part } from '../../services/learning/part';
import { defineLineProgress } from '../../services/learning/progressCollections';
import { refreshTotals } from '../../services/learning/refreshTotals';
import { progressSummarySchema } from '../../types/progress';
import type { Role, ScriptContent } from '../../types/script';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { useSummaries } from './useSummaries';

const VISIBLE_TOTALS_DELAY_MS = 600;
/** Longer than the gap between two answers, so that a pass stores its totals once. */
const HIDDEN_TOTALS_DELAY_MS = 60000;

function useTotalsRefresh(part: Part | null, delayMs: number): void {
  const session = useSession();
  const { showError } = useToast();
  const scheduleRefresh = useMemo(
    () =>
      debounce(
        (latest: Part) => void refreshTotals(session, latest).catch(showError),
        delayMs,
      ),
    [session, showError, delayMs],
  );
  const handleChange = useEffectEvent(() => {
    if (part) {
      scheduleRefresh(part);
    }
  });
  // The stored totals are no dependency, or a refused write would repeat for ever.
  useEffect(
    () => handleChange(),
    [
      part?.content,
      part?.role,
      part?.progressByLineId,
      part?.summary.plan?.offBookDay,
    ],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      scheduleRefresh.flush,
    );
    return () => {
      subscription.remove();
      scheduleRefresh.flush();
    };
  }, [scheduleRefresh]);
}

/** Null until read from the phone. Keeps the script's summary current while mounted. */
export function usePart(
  content: ScriptContent,
  role: Role,
  totalsDelayMs: number = HIDDEN_TOTALS_DELAY_MS,
): Part | null {
  const { id } = content.script;
  const summaries = useSummaries();
  const progress = useCollection(defineLineProgress(useSession().userId, id));
  const isLoaded = summaries.isLoaded && progress.isLoaded;
  const storedSummary = summaries.recordsById.get(id);
  const progressByLineId = progress.recordsById;
  const part = useMemo(() => {
    const summary = storedSummary ?? progressSummarySchema.parse({ id });
    return isLoaded ? { content, role, summary, progressByLineId } : null;
  }, [isLoaded, id, content, role, storedSummary, progressByLineId]);
  useTotalsRefresh(part, totalsDelayMs);
  return part;
}

/** What the Script screen shows. Follows edits and changes of role. */
export function useScriptProgress(
  content: ScriptContent,
  role: Role,
): { memorizedPercent: number; weakLineIds: ReadonlySet<string> } {
  const part = usePart(content, role, VISIBLE_TOTALS_DELAY_MS);
  return useMemo(
    () => ({
      memorizedPercent: part?.summary.totals?.memorizedPercent ?? 0,
      weakLineIds: new Set(part ? listWeakLineIds(part) : []),
    }),
    [part],
  );
}
