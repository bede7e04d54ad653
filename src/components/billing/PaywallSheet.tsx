import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlan } from '../../hooks/billing/usePlan';
import type { PaywallReason } from '../../types/plans';
import { AppText, Sheet } from '../ui';
import { getPaywallText } from './paywallText';
import { ProBenefits } from './ProBenefits';

interface PaywallSheetProps {
  reason: PaywallReason;
  /** Called on dismissal, and after a purchase once `usePlan` reflects it. */
  onClose(): void;
}

export function PaywallSheet({
  reason,
  onClose,
}: PaywallSheetProps): ReactElement {
  const plan = usePlan();
  const { title, message } = getPaywallText(reason, plan);
  return (
    <Sheet title={title} onClose={onClose}>
      <View testID={`paywall-${reason}`}>
        <AppText tone="quiet">{message}</AppText>
      </View>
      {!plan.isPro && <ProBenefits />}
    </Sheet>
  );
}
