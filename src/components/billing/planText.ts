import { format } from 'date-fns/format';
import type { PlanStatus } from '../../types/plans';

function formatPlanDate(time: number): string {
  return format(time, 'd MMMM yyyy');
}

export function describePlan({ proExpiresAt, subscription }: PlanStatus): {
  title: string;
  subtitle: string;
} {
  if (proExpiresAt === null) {
    return {
      title: 'Free',
      subtitle: subscription
        ? 'Pro has ended. All your work is still here.'
        : 'No time limit and no ads',
    };
  }
  const date = formatPlanDate(proExpiresAt);
  if (!subscription) {
    return { title: 'Pro', subtitle: `Until ${date}` };
  }
  const title =
    subscription.productId === 'pro_yearly' ? 'Pro yearly' : 'Pro monthly';
  if (subscription.willRenew === null) {
    return { title, subtitle: `Paid until ${date}` };
  }
  return {
    title,
    subtitle: subscription.willRenew ? `Renews on ${date}` : `Ends on ${date}`,
  };
}

/** Returns null on Free, whose meters never refill. */
export function describeReset({
  period,
  proExpiresAt,
  subscription,
}: PlanStatus): string | null {
  if (period === null || proExpiresAt === null) {
    return null;
  }
  return subscription?.willRenew === false && proExpiresAt <= period.end
    ? `Ends with Pro on ${formatPlanDate(proExpiresAt)}.`
    : `Resets on ${formatPlanDate(period.end)}.`;
}
