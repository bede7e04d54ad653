import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ChangePasswordRow } from '../components/account/ChangePasswordRow';
import { IdentityRow } from '../components/account/IdentityRow';
import { PaywallSheet } from '../components/billing/PaywallSheet';
import { BILLING_UNAVAILABLE_MESSAGE } from '../components/billing/paywallText';
import { PlanGroup } from '../components/billing/PlanGroup';
import { PurchasesGroup } from '../components/billing/PurchasesGroup';
import { UsageMeters } from '../components/billing/UsageMeters';
import { SignOutRow } from '../components/settings/SignOutRow';
import {
  Banner,
  Button,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
} from '../components/ui';
import { ServerLoadingView } from '../components/app/ServerLoadingView';
import { usePlan } from '../hooks/billing/usePlan';
import { useEmail } from '../hooks/useEmail';
import { useDevices, useServices } from '../hooks/useServices';
import type { PaywallReason } from '../types/plans';

interface AccountScreenProps {
  onBack(): void;
  onDeleteAccount(): void;
}

export function AccountScreen({
  onBack,
  onDeleteAccount,
}: AccountScreenProps): ReactElement {
  const { billing } = useDevices();
  const { auth } = useServices();
  const email = useEmail();
  const plan = usePlan();
  const [paywallReason, setPaywallReason] = useState<PaywallReason | null>(
    null,
  );
  const canUpgrade = billing !== null && plan.isLoaded && !plan.isPro;
  return (
    <Screen
      title="Account"
      onBack={onBack}
      footer={
        canUpgrade && (
          <Button label="Go Pro" onPress={() => setPaywallReason('upgrade')} />
        )
      }
    >
      <OfflineBanner message="Your plan and meters update when you reconnect." />
      <RowGroup>
        <IdentityRow />
        {email !== null && auth.hasPassword() && (
          <ChangePasswordRow email={email} />
        )}
      </RowGroup>
      {plan.isLoaded ? (
        <>
          <PlanGroup plan={plan} />
          <UsageMeters plan={plan} />
        </>
      ) : (
        <ServerLoadingView label="Getting your plan" />
      )}
      {billing ? (
        <PurchasesGroup
          billing={billing}
          onBuyMinutes={() => setPaywallReason('voice-time')}
        />
      ) : (
        <Banner message={BILLING_UNAVAILABLE_MESSAGE} />
      )}
      <RowGroup>
        <SignOutRow />
        <Row
          icon={Trash}
          title="Delete account"
          isDestructive
          hasChevron
          onPress={onDeleteAccount}
        />
      </RowGroup>
      {paywallReason && (
        <PaywallSheet
          reason={paywallReason}
          onClose={() => setPaywallReason(null)}
        />
      )}
    </Screen>
  );
}
