import { useEffect } from 'react';
import { defineAdvice } from '../../services/analysis/analysisCollections';
import {
  findAdviceRefusal,
  requestAdvice,
} from '../../services/analysis/requestAdvice';
import type { AdviceItem } from '../../types/advice';
import type { Attempt } from '../../types/attempt';
import { usePlan } from '../billing/usePlan';
import { useCollection } from '../useCollection';
import { useRefusedOperations } from '../useOutbox';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

type AdviceState =
  | { status: 'ready'; items: AdviceItem[] }
  | { status: 'refused'; message: string }
  | { status: 'none' | 'locked' | 'pending' };

/** Requests a Pro user's advice when it is missing or stale. Stored advice outlives Pro. */
export function useAdvice(
  scriptId: string,
  { id, savedAt, isFinished, score }: Attempt,
): AdviceState {
  const session = useSession();
  const { showError } = useToast();
  const plan = usePlan();
  const definition = defineAdvice(session.userId, scriptId);
  const { isLoaded, recordsById } = useCollection(definition);
  const refusedOperations = useRefusedOperations();
  const needsAdvice = isFinished && score < 100;

  useEffect(() => {
    if (needsAdvice && plan.isPro) {
      requestAdvice(session, scriptId, { id, savedAt }).catch(showError);
    }
  }, [needsAdvice, plan.isPro, session, scriptId, id, savedAt, showError]);

  if (!needsAdvice || !isLoaded || !plan.isLoaded) {
    return { status: 'none' };
  }
  const items = recordsById.get(id)?.items;
  if (items) {
    return items.length > 0 ? { status: 'ready', items } : { status: 'none' };
  }
  if (!plan.isPro) {
    return { status: 'locked' };
  }
  const message = findAdviceRefusal(
    refusedOperations,
    definition.query.path,
    id,
  );
  return message === null
    ? { status: 'pending' }
    : { status: 'refused', message };
}
