import type { ReactElement } from 'react';
import { usePlanUntilPurchase } from '../../hooks/billing/usePlanUntilPurchase';
import { useDevices } from '../../hooks/useServices';
import type { PaywallReason } from '../../types/plans';
import { AppText, Banner, Button, Sheet } from '../ui';
import { CheckoutSheet } from './CheckoutSheet';
import { listOfferedProductIds } from './offers';
import { BILLING_UNAVAILABLE_MESSAGE, getPaywallText } from './paywallText';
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
  const { billing } = useDevices();
  const plan = usePlanUntilPurchase(onClose);
  const { title, message } = getPaywallText(reason, plan);
  const productIds = listOfferedProductIds(reason, plan.isPro);
  const explanation = (
    <AppText testID={`paywall-${reason}`} tone="quiet">
      {message}
    </AppText>
  );

  if (billing && productIds.length > 0) {
    return (
      <CheckoutSheet
        title={title}
        billing={billing}
        productIds={productIds}
        onClose={onClose}
      >
        {explanation}
      </CheckoutSheet>
    );
  }
  return (
    <Sheet
      title={title}
      footer={<Button variant="secondary" label="OK" onPress={onClose} />}
      onClose={onClose}
    >
      {explanation}
      {!plan.isPro && <ProBenefits />}
      {productIds.length > 0 && (
        <Banner message={BILLING_UNAVAILABLE_MESSAGE} />
      )}
    </Sheet>
  );
}
