import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Operation } from '../services/sync/operations';
import { useSession } from './useServices';

export function usePendingOperationCount(): number {
  return useStore(
    useSession().outbox.operations,
    operations => operations.filter(({ refusal }) => refusal === null).length,
  );
}

/** Includes stalled operations, which the outbox still retries. */
export function useRefusedOperations(): Operation[] {
  return useStore(
    useSession().outbox.operations,
    useShallow(operations =>
      operations.filter(
        ({ refusal, stallReason }) =>
          refusal !== null || stallReason !== undefined,
      ),
    ),
  );
}
