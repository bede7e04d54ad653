import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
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
  const pendingPartRef = useRef<Part | null>(null);
  const markPending = useEffectEvent(() => {
    pendingPartRef.current = part;
  });
  const flushTotals = useCallback(() => {
    if (pendingPartRef.current) {
      refreshTotals(session, pendingPartRef.current).catch(showError);
      pendingPartRef.current = null;
    }
  }, [session, showError]);

  // The stored totals are no dependency, or a refused write would repeat for ever.
  useEffect(() => {
    markPending();
    const timerId = setTimeout(flushTotals, delayMs);
    return () => clearTimeout(timerId);
  }, [
    part?.content,
    part?.role,
    part?.progressByLineId,
    part?.summary.plan?.offBookDay,
    flushTotals,
    delayMs,
  ]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushTotals);
    return () => {
      subscription.remove();
      flushTotals();
    };
  }, [flushTotals]);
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
