import { useStore } from 'zustand';
import {
  createAnalysisRequest,
  hasUnsentScriptChanges,
  runAnalysis,
} from '../../services/analysis/analyses';
import { defineAnalyses } from '../../services/analysis/analysisCollections';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import type { Analysis } from '../../types/analysis';
import { getAnalysisRefusal, type PaywallReason } from '../../types/plans';
import type { Line, ScriptContent } from '../../types/script';
import { usePlan } from '../billing/usePlan';
import { useAction, type Action } from '../useAction';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

export interface LineAnalysis {
  isLoaded: boolean;
  analysis: Analysis | undefined;
  /** Why the plan allows no new analysis of this script, if it does not. */
  paywallReason: PaywallReason | null;
  request: Action<void>;
  isUploading: boolean;
}

export function useAnalyses(scriptId: string): CollectionState<Analysis> {
  return useCollection(defineAnalyses(useSession().userId, scriptId));
}

export function useLineAnalysis(
  content: ScriptContent,
  line: Line,
): LineAnalysis {
  const { script } = content;
  const session = useSession();
  const plan = usePlan();
  const { isLoaded, recordsById } = useAnalyses(script.id);
  const request = useAction(() =>
    runAnalysis(session, createAnalysisRequest(content, line)),
  );
  const isUploading = useStore(session.outbox.operations, operations =>
    hasUnsentScriptChanges(operations, script.id),
  );
  // The server flags the first script only when its upload completes.
  const mayBeFirstScript =
    !plan.isPro &&
    plan.firstScriptId === null &&
    script.ownerId === session.userId;
  // The quota of a pending request can reach the phone before its analysis does.
  const isPlanSettled =
    plan.isLoaded && !mayBeFirstScript && !request.isPending;
  return {
    isLoaded,
    analysis: recordsById.get(line.id),
    paywallReason: isPlanSettled ? getAnalysisRefusal(plan, script.id) : null,
    request,
    isUploading,
  };
}
