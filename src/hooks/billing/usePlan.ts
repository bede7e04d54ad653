import {
  getPlanStatus,
  type PlanFields,
  type PlanStatus,
} from '../../types/plans';
import { createInitialQuota } from '../../types/quota';
import { useAccount, useQuota } from '../useAccount';
import { useCurrentTime } from '../useCurrentTime';

const NEW_ACCOUNT: PlanFields = {
  plan: 'free',
  proRenewsAt: null,
  firstScriptId: null,
};

interface Plan extends PlanStatus {
  /** False until the account is on this phone; the status is a new Free account's until then. */
  isLoaded: boolean;
}

/** The live plan and meters. Works offline, and follows a lapse or a new period by the clock. */
export function usePlan(): Plan {
  const account = useAccount();
  const quota = useQuota();
  const getStatus = (time: number): PlanStatus =>
    getPlanStatus(
      account ?? NEW_ACCOUNT,
      quota ?? createInitialQuota(time),
      time,
    );
  const now = useCurrentTime(time => {
    const { period, proExpiresAt } = getStatus(time);
    return period && proExpiresAt ? Math.min(period.end, proExpiresAt) : null;
  });
  return { ...getStatus(now), isLoaded: Boolean(account && quota) };
}
