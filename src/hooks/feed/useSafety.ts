import { useMemo } from 'react';
import { useStore } from 'zustand';
import { defineBlocks, defineHides } from '../../services/feed/feedQueries';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import type { Block } from '../../types/people';
import type { Hide } from '../../types/report';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

/** Keyed by the id of the hidden post, comment or user. */
export function useHides(): ReadonlyMap<string, Hide> {
  return useCollection(defineHides(useSession().userId)).recordsById;
}

/** The blocks that this account made. */
export function useBlocks(): CollectionState<Block> {
  return useCollection(defineBlocks(useSession().userId));
}

export function useBlockedIds(): ReadonlySet<string> {
  const { records } = useBlocks();
  return useMemo(
    () => new Set(records.map(({ blockedId }) => blockedId)),
    [records],
  );
}

/** True until the server has the latest block or unblock of `blockedId`. */
export function useIsBlockQueued(blockedId: string): boolean {
  return useStore(useSession().outbox.operations, operations =>
    operations.some(
      ({ refusal, patches }) =>
        refusal === null &&
        patches.some(({ fields }) => fields.blockedId === blockedId),
    ),
  );
}
