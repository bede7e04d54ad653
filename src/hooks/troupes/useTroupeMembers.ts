import { useMemo } from 'react';
import { defineProfileCollection } from '../../services/account/accountRecords';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import type { Profile } from '../../types/account';
import { useCollection } from '../useCollection';
import { useCollections } from '../useCollections';
import { useTroupe } from './useTroupes';

export interface TroupeMember {
  userId: string;
  displayName: string;
}

function getDisplayName(profile: CollectionState<Profile> | undefined): string {
  return (
    profile?.records[0]?.displayName ??
    (profile?.hasSynced ? 'A former member' : 'A member')
  );
}

export function useMemberName(userId: string): string {
  return getDisplayName(useCollection(defineProfileCollection(userId)));
}

/** Every member in order of joining; empty if the user is not one. */
export function useTroupeMembers(troupeId: string | null): TroupeMember[] {
  const memberIds = useTroupe(troupeId)?.memberIds;
  const profiles = useCollections(
    (memberIds ?? []).map(defineProfileCollection),
  );
  return useMemo(
    () =>
      (memberIds ?? []).map((userId, index) => ({
        userId,
        displayName: getDisplayName(profiles[index]),
      })),
    [memberIds, profiles],
  );
}
