import {
  defineAccountCollection,
  defineProfileCollection,
  defineQuotaCollection,
} from '../services/account/accountRecords';
import type { Account, Profile } from '../types/account';
import type { Quota } from '../types/quota';
import { useCollection } from './useCollection';
import { useSession } from './useServices';

/** Undefined until the server has created the account. */
export function useAccount(): Account | undefined {
  return useCollection(defineAccountCollection(useSession().userId)).records[0];
}

export function useQuota(): Quota | undefined {
  return useCollection(defineQuotaCollection(useSession().userId)).records[0];
}

export function useProfile(userId: string): Profile | undefined {
  return useCollection(defineProfileCollection(userId)).records[0];
}
