import { useEffect, useEffectEvent, useState } from 'react';
import type { PlanStatus } from '../../types/plans';
import { usePlan } from './usePlan';

/**
 * Returns the plan as it was on mount, and calls `onPurchase` when the live plan
 * gains Pro or minutes, whether by a purchase, a restore or a late approval.
 */
export function usePlanUntilPurchase(onPurchase: () => void): PlanStatus {
  const plan = usePlan();
  const [initialPlan] = useState(plan);
  const handlePurchase = useEffectEvent(onPurchase);
  const hasPurchase =
    (plan.isPro && !initialPlan.isPro) ||
    plan.voice.purchasedSeconds > initialPlan.voice.purchasedSeconds;
  useEffect(() => {
    if (hasPurchase) {
      handlePurchase();
    }
  }, [hasPurchase]);
  return initialPlan;
}
